import type { Contact } from '@chamberline/contract/contacts';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '@/components/ui';
import { Star } from '@/components/ui/icons';
import { removeFavouriteWithUndo } from '@/lib/actions/favourite-actions';
import { addFavourite, useFavourite } from '@/lib/stores/favourites';
import { showErrorToast } from '@/lib/toasts';

/** Returns the props of a contact's star button. */
export function useFavouriteToggle(contact: Contact): IconButtonProps {
  const { t } = useTranslation();
  const favourite = useFavourite(contact.id);
  const { name } = contact;
  if (favourite) {
    return {
      icon: Star,
      tone: 'accent',
      isIconFilled: true,
      accessibleName: t('favourites.removeNamed', { name }),
      onPress: () => removeFavouriteWithUndo(favourite),
    };
  }
  return {
    icon: Star,
    accessibleName: t('favourites.addNamed', { name }),
    onPress: () => addFavourite(contact).catch(showErrorToast),
  };
}
