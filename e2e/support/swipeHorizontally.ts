/** Drags a finger `offsetX` pixels from the centre of `locator`. The page needs the option `hasTouch`. */
export async function swipeHorizontally(locator, offsetX) {
  const { x, y, width, height } = await locator.boundingBox();
  const getTouchPoints = (progress) => [{ x: x + width / 2 + progress * offsetX, y: y + height / 2 }];
  const session = await locator.page().context().newCDPSession(locator.page());

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(progress) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
