export function getEnglishPrivacyPolicy({ operatorName, operatorEmail }) {
  return {
    title: 'Privacy policy',
    summary:
      'We keep only what Ráfaga needs to work. No other rider sees your email address or your exact garage. We show no ads, sell no data and never track your location in the background.',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [
          `${operatorName} is the controller of your data. For anything about privacy, write to ${operatorEmail}.`,
        ],
      },
      {
        heading: 'What we keep',
        paragraphs: [
          'We use this data to provide the service you ask for. Abuse limits, logs, reports and crash reports rest on our legitimate interest in keeping it safe and working.',
        ],
        items: [
          'Your email address, to sign you in and to tell you when a ride is cancelled or changed, or you are removed from it.',
          'Your profile: name, home locality, language, riding style, motorcycles, availability and, if you set one, your garage point.',
          'Your activity: rides you organise, guide, join and check in to, points, notifications, riders you have ridden with, follows, blocks and reports.',
          'Short-lived records of sign-in codes and of requests by email address, IP address and account, to limit abuse.',
          'Server logs of requests and errors, which can include your IP address and account identifier.',
          'Crash reports, with the device model, system version and an installation identifier.',
        ],
      },
      {
        heading: 'Location and camera',
        paragraphs: [
          'With your permission, the app reads your position when you search from it, centre a map on it, start a ride or check in. A search sends only the map areas to look in. Starting and checking in send your position to be compared with the start point, and our servers do not store it. To work offline, your phone keeps the position of your last search and of an unsent check-in. The camera only reads the check-in code, and no image leaves your phone.',
        ],
      },
      {
        heading: 'What other riders see',
        paragraphs: ['Only signed-in riders can see profiles and participants.'],
        items: [
          'If you are discoverable, they can find you and see your name, home locality, language, riding style, motorcycles, availability and sign-up date, and your level, points, kilometres, streak and ride counts.',
          'Instead of your garage point they get the centre of an area of about 4 × 5 km around it, or around your home locality.',
          'If you are not discoverable, you appear in no search. The participants and guide of a ride that you are on still see you and can open your profile, also after the ride.',
          'While a ride is scheduled, any rider sees its discoverable participants. After that, only its participants and guide do. They see the motorcycle you bring, and when and how you checked in. No screen lists the rides that you have joined to another rider.',
          'Any rider sees a ride’s exact start point, stops and notes, and the names of its organiser and guide, discoverable or not. Do not start a ride at your garage.',
          'Anyone with a ride’s link sees its title, time, locality, distance, riding time and the shape of its route, but no names.',
          'A rider you follow can see that you do. A rider you block can tell that you have. A rider you report is not told who reported them.',
        ],
      },
      {
        heading: 'Who processes data for us',
        paragraphs: [
          'Google provides sign-in, the database, servers and crash reports (Firebase) and the maps (Google Maps), and may process data outside the European Economic Area under standard contractual clauses. Our email provider delivers our messages.',
        ],
      },
      {
        heading: 'Deleting your account',
        paragraphs: [
          `We keep your data until you delete your account. Do it in Me, Settings, Delete account, or write to ${operatorEmail} from the address you sign in with.`,
          'Deleting removes your email address, profile, garage, points, notifications, follows and blocks. Upcoming rides that you organise are cancelled, and you leave those you had joined. Past and cancelled rides stay without your name or notes; those that you organised keep their title and route.',
          'Reports about you are deleted, and those that you sent lose your name and text. Reports already emailed to us are kept only as long as we need to deal with them, and logs and crash reports until they expire. Signing out or deleting also clears your saved lists, unsent actions and reminders from your phone.',
        ],
      },
      {
        heading: 'Your rights and a copy of your data',
        paragraphs: [
          `To get a copy of your data, correct it, take it elsewhere, or restrict or object to its use, write to ${operatorEmail} from the address you sign in with. We answer within one month. You can also complain to the Spanish Data Protection Agency (aepd.es).`,
        ],
      },
    ],
  };
}
