import type { Business } from '@chamberline/contract/businesses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunicationActions } from '@/components/directory/CommunicationActions';
import { EmailRow, PhoneRow } from '@/components/directory/CommunicationRows';
import { getTradeSymbol } from '@/components/directory/subject-symbols';
import { QueryView } from '@/components/feedback/QueryView';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { IconDisc, DetailHeader, ListRow, RowGroup } from '@/components/ui';
import { Building2, Globe, MapPin } from '@/components/ui/icons';
import { createBusinessCard } from '@/lib/format/contact-card';
import { useBusiness } from '@/lib/hooks/use-businesses';

function BusinessProfile({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { name, trades, street, postcode, town, legalForm, phone, dial, email, website } = business;
  const address = [street, `${postcode} ${town}`.trim()].filter(Boolean).join('\n');
  return (
    <>
      <DetailHeader
        avatar={<IconDisc {...getTradeSymbol(trades[0])} size={80} />}
        name={name}
        subtitle={trades.join(', ')}
      />
      <CommunicationActions number={business} card={createBusinessCard(business)} />
      <RowGroup>
        <ListRow icon={MapPin} label={t('businesses.address')} text={address} />
        {phone !== null && <PhoneRow phone={phone} dial={dial} />}
        {email !== null && <EmailRow email={email} />}
        {website !== null && (
          <ListRow icon={Globe} label={t('communication.website')} text={website} />
        )}
        {legalForm !== '' && (
          <ListRow icon={Building2} label={t('filters.legalForm')} text={legalForm} />
        )}
      </RowGroup>
    </>
  );
}

export function BusinessDetail({ id }: { id: string }): ReactNode {
  return (
    <ScrollBody>
      <QueryView query={useBusiness(id)}>
        {(business) => <BusinessProfile business={business} />}
      </QueryView>
    </ScrollBody>
  );
}
