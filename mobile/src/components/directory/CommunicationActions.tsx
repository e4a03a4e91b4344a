import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { Copy, Globe, Mail, Phone, UserPlus } from '@/components/ui/icons';
import {
  callNumber,
  openWebPage,
  type PhoneNumber,
  saveContactCard,
  writeEmail,
} from '@/lib/actions/communication-actions';
import type { ContactCard } from '@/lib/format/contact-card';
import { RoundAction } from './RoundAction';

interface CommunicationActionsProps {
  number: PhoneNumber;
  card: ContactCard;
  children?: ReactNode;
}

/** The row of round actions on an expert or a firm. */
export function CommunicationActions({
  number,
  card,
  children,
}: CommunicationActionsProps): ReactNode {
  const { t } = useTranslation();
  const { fullName: name, email, website } = card;
  return (
    <Row style={styles.row}>
      {number.phone ? (
        <RoundAction
          icon={number.dial ? Phone : Copy}
          tone={number.dial ? 'solid' : 'accent'}
          label={t(number.dial ? 'communication.call' : 'communication.copyNumber')}
          accessibleName={t(
            number.dial ? 'communication.callNamed' : 'communication.copyNumberNamed',
            { name },
          )}
          onPress={() => callNumber(number)}
        />
      ) : null}
      {email ? (
        <RoundAction
          icon={Mail}
          label={t('communication.email')}
          accessibleName={t('communication.emailNamed', { name })}
          onPress={() => writeEmail(email)}
        />
      ) : null}
      {website ? (
        <RoundAction
          icon={Globe}
          label={t('communication.website')}
          accessibleName={t('communication.websiteNamed', { name })}
          onPress={() => openWebPage(website)}
        />
      ) : null}
      <RoundAction
        icon={UserPlus}
        label={t('communication.save')}
        accessibleName={t('communication.save')}
        onPress={() => saveContactCard(card)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', justifyContent: 'center' } });
