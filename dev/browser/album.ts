import carFront from '../photos/carFront.svg?no-inline';
import carSide from '../photos/carSide.svg?no-inline';
import idCard from '../photos/idCard.svg?no-inline';
import keys from '../photos/keys.svg?no-inline';
import portrait from '../photos/portrait.svg?no-inline';

/** The drawings that every phone has in its photo library. */
export const album = [
  { title: 'ID card', url: idCard },
  { title: 'Portrait', url: portrait },
  { title: 'Car side', url: carSide },
  { title: 'Car front', url: carFront },
  { title: 'Keys', url: keys },
];

/** Turns a drawing into the JPEG that a camera would give. */
export async function photograph(url: string): Promise<Blob> {
  const drawing = new Image();
  drawing.src = url;
  await drawing.decode();
  const canvas = document.createElement('canvas');
  canvas.width = drawing.width;
  canvas.height = drawing.height;
  canvas.getContext('2d')?.drawImage(drawing, 0, 0);
  // Not `toBlob`, which can wait seconds for the page to fall idle.
  return (await fetch(canvas.toDataURL('image/jpeg'))).blob();
}
