import { expect } from '@playwright/test';

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Long-presses `player` until the drag starts. */
export async function startTouchDrag(phone, player) {
  const devTools = await phone.context().newCDPSession(phone);
  const dispatchTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await player.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await dispatchTouch('touchStart', await getCenter(player));
  await expect(phone.getByTestId('drag-preview')).toBeVisible();

  // The pan gesture reports a position only from its second touchMove event on.
  async function moveToPoint({ x, y }) {
    await dispatchTouch('touchMove', { x: x - 1, y });
    await dispatchTouch('touchMove', { x, y });
  }

  return {
    moveTo: async (target) => moveToPoint(await getCenter(target)),
    moveToPoint,
    dropPlayer: () => dispatchTouch('touchEnd'),
    cancelDrag: () => dispatchTouch('touchCancel'),
  };
}
