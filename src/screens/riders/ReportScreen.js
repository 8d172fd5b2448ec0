import { MAX_REPORT_DETAILS_LENGTH, REPORT_REASONS } from '@rafaga/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Field } from '../../components/common/Field.js';
import { FormScreen } from '../../components/common/FormScreen.js';
import { Notice } from '../../components/common/Notice.js';
import { RadioRow } from '../../components/common/RadioRow.js';
import { RowGroup } from '../../components/common/RowGroup.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Text } from '../../components/common/Text.js';
import { TextField } from '../../components/common/TextField.js';
import { useReportForm } from '../../hooks/riders/useReportForm.js';

function ReasonField({ control }) {
  const { t } = useTranslation('riders');
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Field label={t('report.reasonLabel')}>
      {/* Above the reasons, because on a small phone their end is off screen. */}
      {fieldState.error && <Notice tone="error" message={t('report.reasonRequired')} />}
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        <RowGroup>
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}

function DetailsField({ control }) {
  const { t } = useTranslation('riders');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'details' });
  return (
    <TextField
      ref={ref}
      multiline
      label={t('report.detailsLabel')}
      placeholder={t('report.detailsPlaceholder')}
      error={fieldState.error && t('report.detailsRequired')}
      maxLength={MAX_REPORT_DETAILS_LENGTH}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

/** Reports the rider `profileId` or the ride `rideId`. */
export function ReportScreen({ route }) {
  const { t } = useTranslation('riders');
  const { profileId, rideId } = route.params;
  const subjectType = profileId ? 'rider' : 'ride';
  const { control, submitReport, isPending, errorMessage } = useReportForm({
    subjectType,
    subjectId: profileId ?? rideId,
  });

  return (
    <FormScreen
      header={<ScreenHeader isModal title={t(`report.title.${subjectType}`)} />}
      actions={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button label={t('report.submit')} isLoading={isPending} onPress={submitReport} />
        </>
      }
    >
      <Text color="textSecondary">{t('report.explanation')}</Text>
      <ReasonField control={control} />
      <DetailsField control={control} />
    </FormScreen>
  );
}
