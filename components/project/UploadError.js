import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../libs/errors';
import { Notice } from '../Notice';

const UNUSABLE_PHOTO_CODES = [
  'photo_deleted',
  'photo_format_unsupported',
  'photo_too_large',
  'photo_too_small',
  'photo_unreadable'
];

/** The failure of the `useDraftProject` query with its remedy. Renders nothing otherwise. */
export function UploadError({ query, onChangePhoto }) {
  const { t } = useTranslation();
  if (!query.isError || query.isFetching) return null;

  const action = UNUSABLE_PHOTO_CODES.includes(query.error.code)
    ? { label: t('common.changePhoto'), onPress: onChangePhoto }
    : { label: t('common.tryAgain'), onPress: () => query.refetch() };

  return <Notice tone="error" message={getErrorMessage(query.error)} action={action} />;
}
