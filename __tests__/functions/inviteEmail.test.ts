import { createCompany } from '../../dev/fixtures/companies';
import { waitForEmail } from '../../dev/fixtures/inbox';
import { formatInviteCode, parseInviteCode } from '../../domain/inviteCode';
import { createInvite } from './support/calls';

async function receiveInvite({ language = 'en', name = 'Harbour', displayName = 'A. K.' } = {}) {
  const { owner } = await createCompany({ name, owner: { displayName } });
  const invite = await createInvite(owner, { language });
  const email = await waitForEmail(invite.email);
  return { invite, email, link: new URL(/http\S+/.exec(email.text)[0]) };
}

describe('the e-mail', () => {
  describe.each([
    ['en', 'A. K. invited you to Harbour on Cupmark', 'as a barista'],
    ['ru', 'A. K. приглашает вас в команду «Harbour» в Cupmark', 'ваша роль — бариста'],
    ['de', 'A. K. invited you to Harbour on Cupmark', 'as a barista'],
  ])('for the language %s', (language, expectedSubject, expectedRoleText) => {
    let invite, email;
    beforeAll(async () => {
      ({ invite, email } = await receiveInvite({ language }));
    });

    test(`has the subject "${expectedSubject}"`, () => {
      expect(email.subject).toBe(expectedSubject);
    });

    test.each(['text', 'html'])("has the invite's details in its %s body", bodyType => {
      expect(email[bodyType]).toContain(expectedRoleText);
      expect(email[bodyType]).toContain(formatInviteCode(invite.code));
      expect(email[bodyType]).toContain(invite.email);
    });
  });

  test('comes from MAIL_FROM', async () => {
    const { email } = await receiveInvite();
    expect(email.from).toEqual([{ name: 'Cupmark', address: 'cupmark@example.com' }]);
  });

  test('has a link that the app accepts as a pasted code', async () => {
    const { invite, link } = await receiveInvite();
    expect(parseInviteCode(link.href)).toBe(invite.code);
  });

  test('shows markup in names as text', async () => {
    const name = '<b>Tom & "Co"</b>';
    const { email } = await receiveInvite({ name, displayName: '<i>A</i>' });

    expect(email.subject).toContain(name);
    expect(email.text).toContain(name);
    expect(email.html).toMatch(/&lt;b&gt;Tom &amp; ("|&quot;)Co("|&quot;)&lt;\/b&gt;/);
    expect(email.html).not.toMatch(/<[bi]>/);
  });

  test('keeps a line break in a name out of the headers', async () => {
    const { invite, email } = await receiveInvite({
      name: 'Co\r\nBcc: copy@example.com',
      displayName: 'A\nX-Extra: 1',
    });

    expect(email.subject).toBe('A X-Extra: 1 invited you to Co Bcc: copy@example.com on Cupmark');
    expect(email.envelope.to).toMatchObject([{ address: invite.email }]);
    expect(email.headers).not.toHaveProperty('x-extra');
  });
});

describe('the linked page', () => {
  test.each([
    ['en', 'Open Cupmark'],
    ['ru', 'Открыть Cupmark'],
  ])("shows the code and the app link in the inviter's language, %s", async (language, label) => {
    const { invite, link } = await receiveInvite({ language });
    const page = await (await fetch(link)).text();

    expect(page).toContain(label);
    expect(page).toContain(formatInviteCode(invite.code));
    expect(page).toContain(`href="cupmark://invite/${invite.code}"`);
  });

  test.each(['', '?code=ABC', '?code=<b>ABCDE', '?code=ABCD2345&code=ABCD2346'])(
    'reports an incomplete link for the query "%s"',
    async search => {
      const { link } = await receiveInvite();
      link.search = search;
      const response = await fetch(link);

      expect(response.status).toBe(400);
      const page = await response.text();
      expect(page).toContain('This link is incomplete');
      expect(page).not.toContain('ABC');
    },
  );
});
