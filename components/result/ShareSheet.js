import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PicturePanes } from './PicturePanes';
import { ShareCardSheet } from './ShareCardSheet';
import { SegmentedControl } from '../SegmentedControl';

const LAYOUTS = ['beforeAndAfter', 'previewOnly'];

/** Shares the image at `imageKey`, alone or with `photo`. Other props go to `ShareCardSheet`. */
export function ShareSheet({ photo, imageKey, ...sheetProps }) {
  const { t } = useTranslation();
  const [layout, setLayout] = useState(LAYOUTS[0]);
  const [loadedKeys, setLoadedKeys] = useState([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const before = { image: photo, label: t('result.before') };
  const after = { image: { mediaKey: imageKey }, label: t('result.after') };
  const panes = layout === 'beforeAndAfter' ? [before, after] : [after];
  const isLoaded = panes.every(({ image }) => loadedKeys.includes(image.mediaKey));

  function selectLayout(value) {
    // The photo's pane mounts and loads again when it returns.
    if (value === 'previewOnly') setLoadedKeys(loadedKeys.filter((key) => key === imageKey));
    setLayout(value);
  }

  const controls = (
    <SegmentedControl
      label={t('share.layout')}
      options={LAYOUTS.map((value) => ({ value, label: t(`share.layouts.${value}`) }))}
      value={layout}
      onChange={selectLayout}
    />
  );

  return (
    <ShareCardSheet
      controls={controls}
      isLoaded={isLoaded}
      hasLoadFailed={hasLoadFailed}
      {...sheetProps}
    >
      <PicturePanes
        panes={panes}
        aspectRatio={photo.width / photo.height}
        isStacked={photo.width >= photo.height}
        onLoad={(mediaKey) => setLoadedKeys((keys) => [...keys, mediaKey])}
        onError={() => setHasLoadFailed(true)}
      />
    </ShareCardSheet>
  );
}
