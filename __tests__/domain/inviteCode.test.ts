import { parseInviteCode } from '../../domain/inviteCode';

test.each(['Your invite code: K7QM-4XTD', 'Код приглашения: K7QM-4XTD', 'K7QM-4XTD.'])(
  'reads the code in the copied text %j',
  text => {
    expect(parseInviteCode(text)).toBe('K7QM4XTD');
  },
);

test.each(['Code K7QM-4XTD2', 'Code K7QM-4XTD-2345', 'a well-made cup'])(
  'finds no code in %j',
  text => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
