import { dragSlider } from '../../dev/chromium/actions';
import { createCompany } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { getSlider, openSignedInPhone } from './support/cuppingActions';

const SWIPE_STEP_COUNT = 10;

async function openSliders() {
  const { owner } = await createCompany();
  const { session } = await createSession(owner);
  const phone = await openSignedInPhone(owner, { width: 320, height: 640 });
  await phone.page.getByRole('button', { name: session.title }).click();
  const slider = getSlider(phone.page, 'Aroma');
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

test.each([
  ['a pointer drag', slider => dragSlider(slider, 0), '42.00'],
  ['a touch drag', slider => swipeSlider(slider, 160, 20), '52.00'],
])('%s changes the total', async (_description, moveSlider, expectedTotal) => {
  const { phone, slider, total } = await openSliders();
  await moveSlider(slider);
  await total.getByText(expectedTotal).waitFor();
  expect(phone.consoleErrors).toEqual([]);
});

describe('a vertical swipe that starts on a slider', () => {
  let initialSliderBox, sliderBox, totalBox, valueText;
  beforeAll(async () => {
    const { slider, total } = await openSliders();
    initialSliderBox = await slider.boundingBox();
    await swipeSlider(slider, 20, -300);
    valueText = await slider.getAttribute('aria-valuetext');
    sliderBox = await slider.boundingBox();
    totalBox = await total.boundingBox();
  });

  test('scrolls the screen', () => {
    expect(sliderBox.y).toBeLessThan(initialSliderBox.y);
  });

  test('does not change the value', () => {
    expect(valueText).toBe('6.00');
  });

  test('keeps the total in the viewport', () => {
    expect(totalBox.y).toBeGreaterThan(48);
  });
});
