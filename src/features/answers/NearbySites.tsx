import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Divider, ListGroup, Row, Text, type IconName } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { NamedLocation } from '../../lib/apiSchema.generated';
import { formatDistance } from '../../lib/format';
import { spacing } from '../../theme';
import { DirectionsButton } from './DirectionsButton';
import { ShowOnMapButton } from './ShowOnMapButton';

/** A taxi stand or a bicycle parking site, ready to display. */
export interface NearbySite extends NamedLocation {
  id: string;
  distanceM: number;
  detail: string;
  feature?: { icon: IconName; label: string };
}

interface SitesProps {
  sites: NearbySite[];
}

const PREVIEW_SITE_COUNT = 3;

function SiteRow({ site }: { site: NearbySite }): ReactElement {
  const language = useLanguage();
  const getLocalName = useLocalName();

  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row gap="md" align="flex-start">
        <Text weight="medium" style={styles.name}>
          {getLocalName(site)}
        </Text>
        <Text variant="heading" tabular>
          {formatDistance(site.distanceM, language)}
        </Text>
      </Row>
      <Row wrap style={styles.details}>
        <Text variant="label" color="textSecondary">
          {site.detail}
        </Text>
        {site.feature && <Badge {...site.feature} />}
      </Row>
    </Column>
  );
}

/** The nearest sites, for a chat card. */
export function SitePreview({ sites }: SitesProps): ReactElement[] {
  return sites.slice(0, PREVIEW_SITE_COUNT).map((site) => (
    <Fragment key={site.id}>
      <Divider />
      <SiteRow site={site} />
    </Fragment>
  ));
}

/** Every site, each with walking directions from `origin`. */
export function SiteList({ sites, origin }: SitesProps & { origin: NamedLocation }): ReactElement {
  return (
    <ListGroup>
      {sites.map((site) => (
        <Row key={site.id} gap="xs" style={styles.listItem}>
          <SiteRow site={site} />
          <DirectionsButton from={origin} to={site} mode="walk" />
        </Row>
      ))}
    </ListGroup>
  );
}

export function ShowSitesOnMapButton({ sites }: SitesProps): ReactElement {
  const getLocalName = useLocalName();
  const points = sites.map((site) => {
    const { lat, lng, detail } = site;
    return { name: getLocalName(site), lat, lng, detail };
  });
  return <ShowOnMapButton focus={{ kind: 'points', points }} />;
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  name: { flex: 1 },
  details: { columnGap: spacing.sm, rowGap: spacing.xs },
  listItem: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
});
