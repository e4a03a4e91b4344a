import { t } from 'i18next';
import { type Favourite, favourites } from '../stores/favourites';
import { showErrorToast, showToast } from '../toasts';

export async function removeFavouriteWithUndo(favourite: Favourite): Promise<void> {
  const action = {
    label: t('common.undo'),
    onPress: () => favourites.saveEntry(favourite).catch(showErrorToast),
  };
  const text = t('favourites.removed', { name: favourite.snapshot.name });
  await favourites
    .removeEntry(favourite.contactId)
    .then(() => showToast(text, { action }), showErrorToast);
}
