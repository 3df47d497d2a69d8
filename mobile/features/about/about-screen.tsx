import type { Authority } from '@miradouro/domain/api/catalog';
import { webAddressSchema } from '@miradouro/domain/api/fields';
import { authorityText } from '@miradouro/domain/language';
import Constants from 'expo-constants';
import type { ExternalPathString } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useLanguage, useWords } from '../../lib/i18n/language';
import { useServices } from '../../lib/services';
import { useCatalog } from '../../lib/sync/hooks';
import { words } from './words';

/** A contact may also be a telephone number or a street, which is only shown. */
function linkTo(address: string): ExternalPathString | undefined {
  if (z.email().safeParse(address).success) return `mailto:${address}`;
  return webAddressSchema.safeParse(address).data as ExternalPathString | undefined;
}

function AuthoritySection({ authority }: { authority: Authority }): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { website, contact, licence } = authority;
  return (
    <Section title={say.authority}>
      <Card flush>
        <Row
          icon="chart-bar"
          title={authorityText(authority, 'name', language)}
          detail={dotted(
            authorityText(authority, 'region', language),
            authorityText(authority, 'notice', language),
          )}
        />
        {website !== '' && (
          <Row icon="web" title={say.website} detail={website} href={linkTo(website)} />
        )}
        {contact !== '' && (
          <Row icon="email-outline" title={say.contact} detail={contact} href={linkTo(contact)} />
        )}
        {licence !== '' && <Row icon="book-open-variant" title={say.licence} detail={licence} />}
      </Card>
    </Section>
  );
}

export function AboutScreen(): ReactNode {
  const say = useWords(words);
  const { apiUrl } = useServices();
  const authority = useCatalog()?.authority;
  return (
    <Screen title={say.about} subtitle={say.tagline} back="/settings">
      {authority && <AuthoritySection authority={authority} />}
      <Section title={say.collected}>
        <Card flush>
          <Row icon="cellphone" {...say.facts.device} />
          <Row icon="bell" {...say.facts.alerts} />
          <Row icon="message-plus" {...say.facts.requests} />
          <Row icon="shield-check" {...say.facts.usage} />
        </Card>
      </Section>
      <Section title={say.app}>
        <Card flush>
          <Row
            icon="information"
            title={say.version}
            detail={dotted(Constants.expoConfig?.name, Constants.expoConfig?.version)}
          />
          <Row
            icon="link-variant"
            title={say.apiAddress}
            detail={apiUrl}
            href={linkTo(`${apiUrl}/openapi.json`)}
          />
        </Card>
      </Section>
    </Screen>
  );
}
