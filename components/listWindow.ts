/**
 * How every long list draws its cards. A batch is drawn in one go, so it has to
 * fit in a frame. The rows on the screen never wait for their turn.
 */
export const listWindow = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 2,
  windowSize: 5,
};
