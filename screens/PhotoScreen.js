import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { SwatchDots } from '../components/fabric/SwatchDot';
import { FooterHint } from '../components/FooterHint';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { PhotoGuide } from '../components/project/PhotoGuide';
import { RoomPhoto } from '../components/project/RoomPhoto';
import { SampleRoomSheet } from '../components/project/SampleRoomSheet';
import { StepIndicator } from '../components/project/StepIndicator';
import { RoundButton } from '../components/RoundButton';
import { ScrollScreen } from '../components/Screen';
import { useDraftStore } from '../hooks/useDraftStore';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { useServices } from '../hooks/useServices';
import { getErrorMessage } from '../libs/errors';
import { joinFabricNames } from '../libs/generation';
import { openStep } from '../navigation/projectSteps';
import { ROUTES } from '../navigation/routes';

const PERMISSION_ERROR_CODES = ['camera_permission_denied', 'library_permission_denied'];

function ImportError({ error }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  if (!PERMISSION_ERROR_CODES.includes(error.code)) {
    return (
      <Notice tone="error" title={getErrorMessage(error)} message={t('photo.chooseAnother')} />
    );
  }
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('common.openSettings'), onPress: () => systemSettings.open() }}
    />
  );
}

function SelectedFabrics() {
  const { t } = useTranslation();
  const fabrics = useDraftStore((draft) => draft.fabrics);
  if (fabrics.length === 0) return null;

  return (
    <ListRow
      title={t('photo.selectedFabrics', { count: fabrics.length })}
      subtitle={joinFabricNames(fabrics)}
      leading={<SwatchDots fabrics={fabrics} />}
    />
  );
}

export function PhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { photoFiles, photoPicker } = useServices();
  const photo = useDraftStore((draft) => draft.photo);
  const [isSampleSheetOpen, setIsSampleSheetOpen] = useState(false);
  const openFabricStep = () => openStep(navigation, ROUTES.fabric);
  const { mutate: importPhoto, isPending, error } = usePhotoImport(openFabricStep);
  const recoveredPhoto = route.params?.recoveredPhoto;

  useEffect(() => {
    if (recoveredPhoto) importPhoto(() => recoveredPhoto);
  }, [importPhoto, recoveredPhoto]);

  function importSampleRoom(asset) {
    setIsSampleSheetOpen(false);
    importPhoto(() => photoFiles.loadBundledPhoto(asset));
  }

  const sources = [
    { icon: 'camera', name: 'camera', onPress: () => importPhoto(photoPicker.takePhoto) },
    { icon: 'image', name: 'library', onPress: () => importPhoto(photoPicker.pickPhoto) },
    { icon: 'home', name: 'sample', onPress: () => setIsSampleSheetOpen(true) }
  ];

  const footer = (
    <>
      <View style={styles.sources}>
        {sources.map(({ name, ...buttonProps }) => (
          <RoundButton
            key={name}
            label={t(`photo.${name}`)}
            isTinted
            isDisabled={isPending}
            {...buttonProps}
          />
        ))}
      </View>
      <Button
        label={t(photo || isPending ? 'common.continue' : 'photo.required')}
        isDisabled={!photo && !isPending}
        isLoading={isPending}
        onPress={openFabricStep}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <StepIndicator step="photo" />
      {error && <ImportError error={error} />}
      <SelectedFabrics />
      {photo ? <RoomPhoto photo={photo} /> : <PhotoGuide />}
      <FooterHint message={t(photo ? 'photo.replaceHint' : 'photo.formats')} />
      {isSampleSheetOpen && (
        <SampleRoomSheet onSelect={importSampleRoom} onClose={() => setIsSampleSheetOpen(false)} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row' }
});
