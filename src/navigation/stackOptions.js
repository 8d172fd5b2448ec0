import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';

export const Stack = createStackNavigator();

/** Forms slide up and have no dismiss gesture, which would compete with scrolling and maps. */
export const FORM_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

/** Gives each ride or rider its own entry in the stack, so that back returns to the previous one. */
export const getRideId = ({ params }) => params.rideId;
export const getProfileId = ({ params }) => params.profileId;
