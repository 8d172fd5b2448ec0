export function getEnglishTerms({ operatorName, operatorEmail }) {
  return {
    title: 'Terms',
    summary:
      'Ráfaga helps riders find each other and organise group rides. It is free and has no ads. You ride at your own responsibility, and you treat other riders with respect.',
    sections: [
      {
        heading: 'Who offers Ráfaga',
        paragraphs: [
          `Ráfaga is a service of ${operatorName}. You can write to us at ${operatorEmail}. By creating an account you accept these terms.`,
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 18 or older. You sign in with a code sent to your email address, so keep that mailbox to yourself. Use a name that does not pass you off as someone else.',
        ],
      },
      {
        heading: 'Rides are organised by riders',
        paragraphs: [
          'A ride is an informal meeting between riders. We do not organise, supervise or insure rides, and we do not check anyone’s identity, licence or motorcycle. Distances and times are estimates, and the line on the map is not a road route.',
          'On every ride you are responsible for:',
        ],
        items: [
          'Holding a valid licence and insurance, and riding a roadworthy motorcycle.',
          'Following traffic law and riding within your ability, whatever the pace of the group.',
          'Using your phone only while stopped.',
          'Getting any permit that a ride you organise needs, and cancelling it in the app if it is off.',
        ],
      },
      {
        heading: 'What is not allowed',
        paragraphs: ['We have no tolerance for abusive behaviour or content. You may not:'],
        items: [
          'Harass, threaten or discriminate against anyone.',
          'Organise races or encourage illegal or dangerous riding.',
          'Publish offensive, sexual or illegal content, advertising or other people’s personal data.',
          'Create fake profiles or rides, or fake a check-in.',
          'Collect other riders’ data or interfere with the service.',
        ],
      },
      {
        heading: 'Blocking and reporting',
        paragraphs: [
          `You can block a rider from their profile, and report a rider or a ride from its menu. We review reports, and may remove content or close an account that breaks these terms. If you disagree with a decision, write to ${operatorEmail}. In an emergency, call 112.`,
        ],
      },
      {
        heading: 'Your content, points and levels',
        paragraphs: [
          'What you publish stays yours. You allow us to store it and show it as the Privacy policy describes. Points, streaks and levels have no monetary value.',
        ],
      },
      {
        heading: 'Availability and liability',
        paragraphs: [
          'The service may be interrupted, and a notice may arrive late, so open the ride before you set off. As far as the law allows, we are not liable for what riders do or publish. Nothing here limits your rights as a consumer.',
        ],
      },
      {
        heading: 'Leaving, changes and applicable law',
        paragraphs: [
          'You can delete your account at any time in Me, Settings, Delete account. The current terms are always available in the app and on the web. Spanish law applies, and you may go to the courts of the place where you live.',
        ],
      },
    ],
  };
}
