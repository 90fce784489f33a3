import { useState } from 'react';
import { album, photograph } from './album';
import { SystemSheet } from './SystemSheet';

interface Props {
  title: string;
  limit: number;
  /** Gets no photos when the picker is cancelled. */
  onDone(photos: Blob[]): void;
}

export function PhotoPicker({ title, limit, onDone }: Props) {
  const [chosen, setChosen] = useState<string[]>([]);
  const toggle = (url: string) =>
    setChosen(
      chosen.includes(url)
        ? chosen.filter(other => other !== url)
        : [...chosen, url].slice(-limit),
    );
  return (
    <SystemSheet
      labels={{ title, confirm: 'Use', cancel: 'Cancel' }}
      canConfirm={chosen.length > 0}
      onConfirm={async () => onDone(await Promise.all(chosen.map(photograph)))}
      onCancel={() => onDone([])}
    >
      <div className="album">
        {album.map(photo => (
          <label key={photo.url}>
            <img src={photo.url} alt={photo.title} />
            <input
              type="checkbox"
              checked={chosen.includes(photo.url)}
              onChange={() => toggle(photo.url)}
            />
          </label>
        ))}
      </div>
      <label>
        Or a file of your own, sent as it is
        <input
          type="file"
          multiple={limit > 1}
          onChange={event =>
            onDone(Array.from(event.target.files ?? []).slice(0, limit))
          }
        />
      </label>
    </SystemSheet>
  );
}
