// The mark is ㅊ, the first letter of 출고, with its legs drawn as a road. It fills a box of 100.
const letter =
  'M39 14h22M19 33h62M50 34C48 56 34 74 16 85M50 34C52 56 66 74 84 85';
const laneMarks = 'M48.5 66h3l0.8 8h-4.6ZM47.2 79h5.6l1.2 11.5h-8Z';
const stroke = 11;

const petrol = '#14384C';
const white = '#FFFFFF';
const green = '#7ED0A6';

/** The mark on its tile. `scale` is its share of the tile, and a `radius` of 50 makes a disc. */
export function tileSvg({ scale, radius }) {
  const margin = (100 - 100 * scale) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
  <rect width="100" height="100" rx="${radius}" fill="${petrol}" />
  <g transform="translate(${margin} ${margin}) scale(${scale})">
    <path d="${letter}" fill="none" stroke="${white}" stroke-width="${stroke}" stroke-linecap="round" />
    <path d="${laneMarks}" fill="${green}" />
  </g>
</svg>`;
}

/** The mark alone, as an Android vector drawable. */
export function markDrawable({ dp, scale, monochrome }) {
  return `<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
        <path
            android:pathData="${letter}"
            android:strokeColor="${white}"
            android:strokeWidth="${stroke}"
            android:strokeLineCap="round" />
        <path
            android:pathData="${laneMarks}"
            android:fillColor="${monochrome ? white : green}" />
    </group>
</vector>
`;
}
