import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookmarkActions } from '../../hooks/useBookmarks';
import { getDefaultLabel, parseLabel, type Bookmark } from '../../lib/bookmark';
import { joinDetails } from '../../lib/format';
import { EditorScreen } from './EditorScreen';
import { LabelField } from './LabelField';
import { SelectedValue } from './SelectedValue';

export function RenameBookmarkForm({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation('saved');
  const { updateBookmark } = useBookmarkActions();
  const [labelText, setLabelText] = useState(bookmark.label);
  const { stopName, stopCode, serviceNo } = bookmark;
  const label = parseLabel(labelText, bookmark);

  function submitForm(): boolean {
    if (label) updateBookmark({ ...bookmark, label });
    return label !== undefined;
  }

  return (
    <EditorScreen
      title={t('renameBookmark')}
      hasChanges={labelText !== bookmark.label}
      onSave={submitForm}
    >
      <SelectedValue
        label={t('stop')}
        icon="bus"
        title={stopName}
        subtitle={joinDetails(stopCode, serviceNo ? t('service', { serviceNo }) : t('allServices'))}
      />
      <LabelField
        defaultValue={bookmark.label}
        placeholder={getDefaultLabel(bookmark)}
        isTooLong={!label}
        onChangeText={setLabelText}
      />
    </EditorScreen>
  );
}
