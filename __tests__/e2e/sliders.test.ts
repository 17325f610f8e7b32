import { dragSlider, signIn } from '../../dev/chromium/actions';
import { openBrowserPhone } from '../../dev/chromium/browserPhone';
import { createCompany } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';

const SWIPE_STEP_COUNT = 10;

async function openSliders() {
  const { owner } = await createCompany();
  const { session } = await createSession(owner);
  const phone = await openBrowserPhone({ width: 320, height: 640 });
  await signIn(phone.page, owner);
  await phone.page.getByRole('button', { name: session.title }).click();
  const slider = phone.page.getByRole('slider', { name: 'Aroma' });
  await slider.waitFor();
  return { phone, slider, total: phone.page.getByTestId('live-total') };
}

/** Sends touch events that start on the left part of the track. */
async function swipeSlider(slider, deltaX, deltaY) {
  const devtools = await slider.page().context().newCDPSession(slider.page());
  await devtools.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  const box = await slider.boundingBox();
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const fraction = step / SWIPE_STEP_COUNT;
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: box.x + 30 + deltaX * fraction, y: box.y + box.height - 14 + deltaY * fraction },
      ],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pointer drag and a touch drag both change the total', async () => {
  const { phone, slider, total } = await openSliders();
  await dragSlider(slider, 0);
  await total.getByText('42.00').waitFor();
  await swipeSlider(slider, 160, 20);
  await total.getByText('52.00').waitFor();
  expect(phone.consoleErrors).toEqual([]);
});

test('a vertical swipe that starts on a slider scrolls, changes nothing and keeps the total in view', async () => {
  const { slider, total } = await openSliders();
  const initialBox = await slider.boundingBox();
  await swipeSlider(slider, 20, -300);

  expect(await slider.getAttribute('aria-valuetext')).toBe('6.00');
  expect((await slider.boundingBox()).y).toBeLessThan(initialBox.y);
  expect((await total.boundingBox()).y).toBeGreaterThan(48);
});
