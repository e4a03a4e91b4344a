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
} from '@/lib/actions/contact-actions';
import type { ContactCard } from '@/lib/format/contact-card';
import { RoundAction } from './RoundAction';

interface ReachActionsProps {
  number: PhoneNumber;
  card: ContactCard;
  children?: ReactNode;
}

/** The row of round actions on an expert or a firm. */
export function ReachActions({ number, card, children }: ReachActionsProps): ReactNode {
  const { t } = useTranslation();
  const { fullName: name, email, website } = card;
  return (
    <Row style={styles.row}>
      {number.phone ? (
        <RoundAction
          icon={number.dial ? Phone : Copy}
          tone={number.dial ? 'solid' : 'accent'}
          label={t(number.dial ? 'reach.call' : 'reach.copyNumber')}
          accessibleName={t(number.dial ? 'reach.callNamed' : 'reach.copyNumberNamed', { name })}
          onPress={() => callNumber(number)}
        />
      ) : null}
      {email ? (
        <RoundAction
          icon={Mail}
          label={t('reach.email')}
          accessibleName={t('reach.emailNamed', { name })}
          onPress={() => writeEmail(email)}
        />
      ) : null}
      {website ? (
        <RoundAction
          icon={Globe}
          label={t('reach.website')}
          accessibleName={t('reach.websiteNamed', { name })}
          onPress={() => openWebPage(website)}
        />
      ) : null}
      <RoundAction
        icon={UserPlus}
        label={t('reach.save')}
        accessibleName={t('reach.save')}
        onPress={() => saveContactCard(card)}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', justifyContent: 'center' } });
