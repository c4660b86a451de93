import {
  correctionBody,
  decisionBodies,
  grantBody,
  quarantinePowerBody,
  reasonBody,
  sanctionBody,
} from '../../rules/moderation';

/*
 * What a moderator can do with each thing. An action's `name` finds its strings; `values` go to `path`, checked by
 * `schema`, with the reason and any `fields` that its sheet asks for.
 */

const CONDUCT = ['sexual', 'solicitation', 'harassment', 'no_consent', 'spam'];
const PHOTO_FAULTS = ['no_face', 'not_you', 'nudity'];
const SELFIE_FAULTS = ['wrong_pose', 'unclear'];
const against = (suggestions) => ({ memberReads: true, suggestions });
const quick = { quick: true, kind: 'primary' };

function sanctions(make, { fields = [], ...values } = {}) {
  return [
    make('warn', { action: 'warn', ...values }, { ...against(CONDUCT), fields }),
    make(
      'suspend',
      { action: 'suspend', days: 7, ...values },
      { ...against(CONDUCT), fields: ['days', ...fields], destructive: true },
    ),
  ];
}

const deciding =
  (queue, { id, photoId }) =>
  (name, values, more) => ({
    name,
    path: `${queue}/${id}/decision`,
    schema: decisionBodies[queue],
    values: { ...values, ...(photoId && { photoId }) },
    ...more,
  });

function reports(item) {
  const make = deciding('reports', item);
  const approve = (name, removeContent, more) => make(name, { action: 'approve', removeContent }, more);
  const reject = (name) => make(name, { action: 'reject' });

  if (item.targetType === 'place') {
    return [
      approve('placeCorrected', false, { kind: 'primary' }),
      approve('removePlace', true, { destructive: true }),
      reject('keepPlace'),
    ];
  }
  const aboutMember = item.targetType === 'user';
  return [
    approve(aboutMember ? 'removeProfile' : 'removeContent', true, { ...against(CONDUCT), kind: 'primary' }),
    reject(aboutMember ? 'keepProfile' : 'keepContent'),
    ...(item.member ? sanctions(make, { removeContent: !aboutMember, fields: ['removeContent'] }) : []),
  ];
}

function photos(item) {
  const make = deciding('photos', item);
  const approvals = item.member.verified
    ? [
        make('approveSamePerson', { action: 'approve', samePerson: true }, quick),
        make('approveWithoutBadge', { action: 'approve' }, { quick: true }),
      ]
    : [make('approvePhoto', { action: 'approve' }, quick)];
  return [...approvals, make('rejectPhoto', { action: 'reject' }, against(PHOTO_FAULTS)), ...sanctions(make)];
}

function verifications(item) {
  const make = deciding('verifications', item);
  return [
    make('verify', { action: 'approve' }, quick),
    make('rejectSelfie', { action: 'reject' }, against(SELFIE_FAULTS)),
    ...sanctions(make),
  ];
}

function appeals(item) {
  const make = deciding('appeals', item);
  return [
    make('overturn', { action: 'approve' }, { ...against(), kind: 'primary' }),
    make('uphold', { action: 'reject' }, against()),
  ];
}

function flags(item) {
  const make = deciding('flags', item);
  return [make('dismissFlag', { action: 'reject' }, { quick: true }), ...sanctions(make)];
}

export const queueActions = { reports, photos, verifications, appeals, flags };

export const restoreAction = ({ id }) => ({ name: 'restore', path: `reports/${id}/restore`, schema: reasonBody });

export function memberActions({ id, status, accountType, joinedAt, canQuarantine }) {
  const on = (path, schema) => (name, values, more) => ({
    name,
    path: `members/${id}/${path}`,
    schema,
    values,
    ...more,
  });
  const correct = on('correction', correctionBody);
  return {
    main: [
      ...(status === 'suspended' ? [on('lift', reasonBody)('lift', {}, { kind: 'primary' })] : []),
      ...sanctions(on('sanctions', sanctionBody)),
    ],
    account: [
      joinedAt && correct('correctType', { accountType }, { fields: ['accountType'], icon: 'people-outline' }),
      joinedAt && correct('correctBirthDate', { birthDate: '' }, { fields: ['birthDate'], icon: 'calendar-outline' }),
      on('membership', grantBody)('grant', { plan: 'yearly' }, { fields: ['plan'], icon: 'gift-outline' }),
      on('quarantine-power', quarantinePowerBody)(
        canQuarantine ? 'withdrawPower' : 'returnPower',
        { allowed: !canQuarantine },
        { icon: 'eye-off-outline' },
      ),
    ].filter(Boolean),
  };
}
