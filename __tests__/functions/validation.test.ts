import { createCompany } from '../../dev/fixtures/companies';
import { callAs } from '../support/callableClient';
import { buildInviteRequest, getCallOutcome } from './support/calls';

const PACK_FIELDS = { packCode: 'A', roastDate: '2024-01-01', weightG: 250, remainingG: 250 };

let owner;
beforeAll(async () => {
  ({ owner } = await createCompany());
});

test.each([
  ['createCompany', { companyId: 'id', name: ' A ', displayName: 'Owner' }],
  ['createCompany', { companyId: 'id', name: 'Roastery', displayName: 'x'.repeat(61) }],
  ['deleteCompany', { companyId: '' }],
  ['createInvite', buildInviteRequest({ inviteId: 'id', email: 'a@example.com', role: 'owner' })],
  ['createInvite', buildInviteRequest({ inviteId: 'id', email: 'a@example.com,b@example.com' })],
  ['createInvite', buildInviteRequest({ inviteId: 'id', email: 'a@example.com\r\nb' })],
  ['resendInvite', { inviteId: 'id' }],
  ['revokeInvite', null],
  ['acceptInvite', { code: 'ABC', displayName: 'Cupper' }],
  ['changeRole', { userId: 'id', role: 'admin' }],
  ['removeMember', { userId: 7 }],
  ['updateBean', { beanId: 'id', fields: { name: '' }, archived: false }],
  ['deleteBean', { beanId: 'a/b/c' }],
  ['updatePack', { packId: 'id', fields: { ...PACK_FIELDS, remainingG: 251 } }],
  ['updatePack', { packId: 'id', fields: { ...PACK_FIELDS, weightG: 250.5 } }],
  ['deletePack', { packId: '__id__' }],
  ['revealSession', {}],
  ['closeSession', 'id'],
  ['reopenSession', { sessionId: 'x'.repeat(129) }],
  ['addParticipants', { sessionId: 'id', userIds: [] }],
  ['deleteSession', { sessionId: '..' }],
])('%s refuses %j', async (name, data) => {
  expect(await getCallOutcome(owner, name, data)).toBe('invalid-data');
});

test('the error message names the invalid field', async () => {
  await expect(callAs(owner, 'changeRole', { userId: 'id', role: 'admin' })).rejects.toThrow(
    'data.role',
  );
});
