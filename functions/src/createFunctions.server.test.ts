import { z } from 'zod';
import { adminFirestore } from '../../dev/admin';
import { createGuestClient } from '../../dev/nodeClients';
import { createTestUser } from '../../dev/testing/testUsers';
import { callFunction } from '../../src/services/firebase/callFunction';
import { createFunctions } from './createFunctions';

const CALLABLES_BY_ROLE = {
  guest: [
    'createUserProfile',
    'findNearestCity',
    'getCity',
    'getPrayerMonth',
    'redeemSignInCode',
    'requestSignInCode',
    'searchCities',
    'submitFeedback',
  ],
  // Whether the user is the organiser or the buyer is tested beside each of these.
  user: [
    'assignSection',
    'cancelAccountDeletion',
    'closeReading',
    'getSectionHolders',
    'placeOrder',
    'releaseSectionAsOrganiser',
    'requestAccountDeletion',
    'sendWithdrawalNotice',
    'setAssignedSectionState',
    'updateReading',
  ],
  member: ['createReading'],
  staff: [
    'changeOrderStatus',
    'fillHolyDays',
    'removeReading',
    'saveAudioRecord',
    'saveFoundationSettings',
    'saveFreeBook',
    'saveHolyDay',
    'savePaidBook',
    'saveSaying',
    'searchUsers',
    'setFeedbackResolved',
    'setUserRoles',
  ],
};

// The role is checked before the input, so a caller who is admitted gets `invalidInput`.
const ADMITTED = 'invalidInput';

const EXPECTED_CODES = {
  guest: {
    guest: ADMITTED,
    user: ADMITTED,
    member: ADMITTED,
    staff: ADMITTED,
    revokedStaff: ADMITTED,
  },
  user: {
    guest: 'signInRequired',
    user: ADMITTED,
    member: ADMITTED,
    staff: ADMITTED,
    revokedStaff: ADMITTED,
  },
  member: {
    guest: 'signInRequired',
    user: 'permissionDenied',
    member: ADMITTED,
    staff: 'permissionDenied',
    revokedStaff: 'permissionDenied',
  },
  staff: {
    guest: 'signInRequired',
    user: 'permissionDenied',
    member: 'permissionDenied',
    staff: ADMITTED,
    revokedStaff: 'permissionDenied',
  },
};

let clients;

beforeAll(async () => {
  const revokedStaff = await createTestUser({ isStaff: true });
  await adminFirestore.doc(`users/${revokedStaff.id}`).update({ isStaff: false });
  clients = {
    guest: createGuestClient(),
    user: (await createTestUser()).client,
    member: (await createTestUser({ isMember: true })).client,
    staff: (await createTestUser({ isStaff: true })).client,
    revokedStaff: revokedStaff.client,
  };
});

async function collectErrorCodes(name) {
  const errorCodes = {};
  for (const [callerName, client] of Object.entries(clients)) {
    const call = callFunction(client, { name, output: z.unknown() }, 'not an object');
    errorCodes[callerName] = await call.catch((error) => error.code);
  }
  return errorCodes;
}

it('lists every deployed callable', () => {
  const functions = createFunctions({ mailer: { secrets: [] }, pushSender: null });

  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(callableNames.sort()).toEqual(Object.values(CALLABLES_BY_ROLE).flat().sort());
});

describe.each(Object.entries(CALLABLES_BY_ROLE))('the %s role', (role, callableNames) => {
  it.each(callableNames)('decides who may call %s', async (name) => {
    expect(await collectErrorCodes(name)).toEqual(EXPECTED_CODES[role]);
  });
});
