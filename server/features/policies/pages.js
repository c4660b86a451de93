/** Each page is a title and sections of `[heading, ...paragraphs]`. */
export const policyPages = ({ operatorContact }) => {
  const operator = operatorContact ? `the operator at ${operatorContact}` : 'whoever runs this server';
  return {
    guidelines: {
      title: 'Community guidelines',
      sections: [
        [
          'Friendship, not dating',
          'This is a lifestyle community for adults who enjoy naturism or are curious about it. It is not a dating or hookup service, and it is moderated on that basis.',
        ],
        [
          'Nothing sexual',
          'Sexualised pictures, remarks about bodies, propositions and selling of any such thing are removed. Everyday, non-sexual nudity is welcome in posts and chat: mark it, and it stays covered until someone taps it. Profile photos show your face.',
        ],
        [
          'Ask first',
          'Share a picture only if everyone in it is an adult who agreed. Never share a picture of a minor, clothed or not. At a place or a Sun Plan, keep the camera away unless the host and the people near you say yes.',
        ],
        [
          'What is shared here stays here',
          'Do not copy, screenshot or pass on what members share, and do not tell anyone that a person is a member.',
        ],
        [
          'No pressure',
          'Nobody owes you a reply, a reason or a visit. Harassment, hate, fake profiles and spam lead to a warning or a suspension.',
        ],
        [
          'When something is wrong',
          'Block or report from any profile, post, comment, message, place or plan. A moderator reviews every report, and the person is never told who made it. You can appeal each warning or suspension once.',
        ],
      ],
    },
    privacy: {
      title: 'Privacy notice',
      sections: [
        [
          'What we store',
          'Your email address, your Apple account identifier and token if you sign in with Apple, your profile and date of birth, your privacy and notification choices, your membership and its receipt references, and when you were last active.',
          'What you share or do here: posts, stories and who viewed them, comments, reactions, ratings, drop-ins, Sun Plans, requests, friends, blocks, messages and how far you have read them, notifications, suggested places, reports and appeals.',
          'What moderators decide about you, such as a warning or a suspension, with the reason, and whether you reached a daily limit. If you ask to be verified, your selfie.',
          'For each signed-in device, the kind of browser and system and when it was used. To limit abuse we count sign-in attempts under a hash of the email or network address, for at most a day.',
        ],
        [
          'Your location',
          'Distances to places are worked out on your device, and your coordinates never leave it. If you switch on Nearby, we store one grid square about 5 km across, and erase it when you switch it off. Location and camera details are stripped from photos and clips.',
        ],
        [
          'Who sees what',
          'Nothing about you can be seen without a membership. Other members never see your email address, date of birth or grid square. Blocks and your hide choices apply wherever other members could see you, except that hiding does not end a chat or a Sun Plan that you had already agreed to.',
          'Whatever you block or hide, moderators see your profile, photo, age, membership, verification selfie and the reports by or about you, and can look you up by email address. They read private messages only when they are attached to a report. Messages are not end-to-end encrypted: whoever runs the server can reach its database.',
        ],
        [
          'Other companies',
          'There is no advertising and no analytics. Our mail server delivers your sign-in codes. Google receives a request for map tiles when you open a place on a phone, and Apple takes part if you sign in with Apple.',
        ],
        [
          'How long we keep it',
          'Stories and view-once media are shown for 24 hours. What you delete or reword is hidden at once and kept up to 30 days, only so that it can still be reported. The evidence in a report is erased 90 days after its decision. A verification selfie is erased when it has been checked.',
        ],
        [
          'Leaving',
          'You can download your data or delete your account in Settings, or from Setup, the Paywall or a suspension notice. You vanish at once, and your profile, posts, media and the Sun Plans that you led are erased within 30 days. The text of messages you sent stays with their recipients under “Deleted member”. Evidence held by a report stays for its time, and for a suspended account we keep a keyed hash of the email address so that the suspension cannot be dodged. Places that you suggested stay in the directory, and receipt references stay so that none is used twice, both without your name. The operator’s backups hold your data until they are replaced.',
        ],
      ],
    },
    'child-safety': {
      title: 'Child-safety standards',
      sections: [
        [
          'Adults only',
          'Members must be 18 or older. No picture of a minor may be shared here, in any setting, and child sexual abuse and exploitation in any form are forbidden.',
        ],
        [
          'Reporting',
          'Choose “May involve a minor” when you report. The item is hidden from everyone until a moderator has decided, and it goes to the top of their queue.',
          `Without an account, write to ${operator}. If a child is in danger now, call the police first.`,
        ],
        [
          'What happens then',
          'Moderators remove the content and suspend the account. The evidence is kept so that the operator can pass it to the authorities as the law requires.',
        ],
      ],
    },
    contact: {
      title: 'Contact',
      sections: [
        ['The operator', `For membership, privacy, safety or legal matters, contact ${operator}.`],
        [
          'Deleting your account',
          'Sign in, in the app or on this website, and choose “My data”, then “Delete my account”. It works without a membership.',
        ],
      ],
    },
  };
};
