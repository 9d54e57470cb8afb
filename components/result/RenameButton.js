import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProjectRename } from '../../hooks/useProjectRename';
import { getErrorMessage } from '../../libs/errors';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FooterHint } from '../FooterHint';
import { IconButton } from '../IconButton';
import { ProjectNameField } from '../project/ProjectNameField';

function RenameSheet({ projectId, projectName, onClose }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rename = useProjectRename(projectId);
  const [name, setName] = useState(projectName ?? '');
  const submit = () => rename.mutate(name, { onSuccess: onClose });

  const footer = (
    <>
      {!isOnline && <FooterHint message={t('offline.submit')} />}
      <Button
        label={t('projectName.submit')}
        isDisabled={!isOnline}
        isLoading={rename.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <BottomSheet title={t('projectName.edit')} footer={footer} onClose={onClose}>
      <ProjectNameField
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        error={rename.error && getErrorMessage(rename.error)}
        autoFocus
      />
    </BottomSheet>
  );
}

/** A header button that names the project `projectId`, whose current name is `projectName`. */
export function RenameButton(project) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="edit-2"
        label={t('projectName.edit')}
        color="onPrimary"
        size={sizes.icon}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RenameSheet {...project} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
