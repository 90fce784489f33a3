/** A list draws each batch in one go, and a tap that comes meanwhile has to wait for it. */
export const listWindow = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 2,
  windowSize: 5,
};
