import { useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatClockDuration } from '../../../src/lib/units/formatValues';
import type { PickedKind } from '../../../src/services/mediaPicker';
import {
  getSampleUri,
  SAMPLE_PHOTOS,
  SAMPLE_VIDEOS,
  type SamplePhoto,
  type SampleVideo,
} from '../../samples/media/sampleMedia';
import { systemDialogState, type PermissionDialog, type PickerDialog, type Selection } from './systemDialog';

type Sample = SamplePhoto | SampleVideo;

const SAMPLES: Sample[] = [...Object.values(SAMPLE_PHOTOS), ...Object.values(SAMPLE_VIDEOS)];
const ACCEPTED_TYPES = { photo: 'image/*', video: 'video/*', any: 'image/*,video/*' };

const getSampleKind = (sample: Sample): PickedKind => ('durationS' in sample ? 'video' : 'photo');

function selectSample(sample: Sample): Selection {
  const kind = getSampleKind(sample);
  return { kind, uri: getSampleUri(sample.asset), extension: kind === 'video' ? 'mp4' : 'jpg' };
}

function selectFile(file: File): Selection {
  return {
    kind: file.type.startsWith('video/') ? 'video' : 'photo',
    uri: URL.createObjectURL(file),
    extension: file.name.slice(file.name.lastIndexOf('.') + 1),
  };
}

function Picker({ cameraKind, close }: PickerDialog): ReactElement {
  const [chosenSamples, setChosenSamples] = useState<Sample[]>([]);
  const title = cameraKind ? 'Camera' : 'Library';

  function chooseSample(sample: Sample): void {
    if (cameraKind) return close([selectSample(sample)]);
    const otherSamples = chosenSamples.filter((chosenSample) => chosenSample !== sample);
    setChosenSamples(chosenSamples.includes(sample) ? otherSamples : [...otherSamples, sample]);
  }

  function chooseFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    close(Array.from(target.files ?? [], selectFile));
  }

  return (
    <div role="dialog" aria-label={title} style={styles.picker}>
      <div style={styles.row}>
        <button style={styles.button} onClick={() => close([])}>
          Cancel
        </button>
        <strong>{title} (simulated)</strong>
        <button
          style={{ ...styles.button, visibility: chosenSamples.length === 0 ? 'hidden' : 'visible' }}
          onClick={() => close(chosenSamples.map(selectSample))}
        >
          Add
        </button>
      </div>
      <div style={styles.grid}>
        {SAMPLES.filter((sample) => !cameraKind || getSampleKind(sample) === cameraKind).map((sample) => (
          <button
            key={sample.title}
            aria-label={sample.title}
            aria-pressed={chosenSamples.includes(sample)}
            onClick={() => chooseSample(sample)}
            style={{ ...styles.tile, backgroundImage: `url(${getSampleUri(sample.thumbnailAsset)})` }}
          >
            {'durationS' in sample && (
              <span style={styles.duration}>{formatClockDuration(sample.durationS)}</span>
            )}
            {chosenSamples.includes(sample) && (
              <span style={styles.number}>{chosenSamples.indexOf(sample) + 1}</span>
            )}
          </button>
        ))}
      </div>
      <label style={styles.button}>
        Choose a file from this computer
        <input
          type="file"
          hidden
          accept={ACCEPTED_TYPES[cameraKind ?? 'any']}
          multiple={!cameraKind}
          onChange={chooseFiles}
        />
      </label>
    </div>
  );
}

function PermissionPrompt({ device, close }: PermissionDialog): ReactElement {
  return (
    <div role="alertdialog" aria-label="Permission" style={styles.prompt}>
      <strong>Allow Wakereel to use the {device}?</strong>
      <div style={styles.row}>
        <button style={styles.button} onClick={() => close(false)}>
          Don’t Allow
        </button>
        <button style={styles.button} onClick={() => close(true)}>
          Allow
        </button>
      </div>
    </div>
  );
}

/** Stands in for the system's camera, photo library and permission prompts. */
export function PreviewCaptureOverlay(): ReactElement | null {
  const { dialog } = useStore(systemDialogState);
  if (!dialog) return null;
  return (
    <div data-stand-in style={styles.backdrop}>
      {dialog.type === 'picker' ? <Picker {...dialog} /> : <PermissionPrompt {...dialog} />}
    </div>
  );
}

const panel: CSSProperties = { display: 'flex', flexDirection: 'column', gap: 12, background: '#1c1c1e' };
const badge: CSSProperties = { position: 'absolute', bottom: 6, padding: '2px 8px', borderRadius: 12 };

const styles = {
  backdrop: {
    position: 'fixed',
    inset: 0,
    display: 'flex',
    background: 'rgba(0, 0, 0, 0.5)',
    color: 'white',
    font: '16px system-ui, sans-serif',
  },
  picker: { ...panel, flex: 1, padding: '48px 12px 24px', overflowY: 'auto' },
  prompt: { ...panel, margin: 'auto', width: 250, padding: 20, borderRadius: 16, textAlign: 'center' },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between' },
  grid: { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(96px, 1fr))', gap: 3 },
  button: {
    padding: 12,
    border: 0,
    background: 'none',
    color: '#64b5ff',
    font: 'inherit',
    textAlign: 'center',
    cursor: 'pointer',
  },
  tile: {
    position: 'relative',
    aspectRatio: '1',
    border: 0,
    backgroundSize: 'cover',
    backgroundPosition: 'center',
    color: 'white',
    cursor: 'pointer',
  },
  duration: { ...badge, left: 6, background: 'rgba(0, 0, 0, 0.6)' },
  number: { ...badge, right: 6, background: '#0a60d0' },
} satisfies Record<string, CSSProperties>;
