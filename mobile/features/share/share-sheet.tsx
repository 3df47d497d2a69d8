import type { Indicator } from '@miradouro/domain/api/catalog';
import { radii } from '@miradouro/domain/design/tokens';
import { chartCard } from '@miradouro/domain/export/chart-card';
import { citationOf } from '@miradouro/domain/export/citation';
import { publicPath } from '@miradouro/domain/export/links';
import { reportName, type Report } from '@miradouro/domain/export/report';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { showSnackbar } from '../../components/snackbar';
import { useWords } from '../../lib/i18n/language';
import { useServices } from '../../lib/services';
import { shareFile } from '../../platform/files';
import { canShareLinks, shareLink, siteAddress } from '../../platform/share-link';
import { SvgPicture, type SvgPictureHandle } from '../../platform/svg-picture';
import { FailureNote } from '../export/failure-note';
import { words } from './words';

interface ShareSheetProps {
  report: Report;
  indicator: Indicator;
  onClose: () => void;
}

async function copy(text: string, confirmation: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  showSnackbar(confirmation);
}

export function ShareSheet({ report, indicator, onClose }: ShareSheetProps): ReactNode {
  const say = useWords(words);
  const picture = useRef<SvgPictureHandle>(null);
  const card = useMemo(() => chartCard(report), [report]);
  const link = siteAddress(useServices().apiUrl) + publicPath(indicator.id, report.presentation);
  const citation = citationOf(report, indicator, link);
  const { mutate: run, isError } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: onClose,
  });

  const shareImage = async (): Promise<void> => {
    const content = await picture.current?.toPng();
    if (!content) throw new Error('The chart was not drawn.');
    await shareFile({
      name: `${reportName(report)}.png`,
      type: 'image/png',
      content,
      encoding: 'base64',
    });
  };

  return (
    <Sheet visible title={say.title} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={say.preview}
        style={[styles.preview, { aspectRatio: card.width / card.height }]}
      >
        <SvgPicture ref={picture} card={card} />
      </View>
      <Card flush>
        {canShareLinks && (
          <Row
            icon="share-variant"
            title={say.shareLink}
            onPress={() => run(() => shareLink(report.presentation.title, link))}
          />
        )}
        <Row
          icon="link-variant"
          title={say.copyLink}
          detail={link}
          onPress={() => run(() => copy(link, say.linkCopied))}
        />
        <Row
          icon="image"
          title={say.shareImage}
          detail={say.imageDetail}
          onPress={() => run(shareImage)}
        />
        <Row
          icon="format-quote-close"
          title={say.copyCitation}
          detail={citation}
          onPress={() => run(() => copy(citation, say.citationCopied))}
        />
      </Card>
      {isError && <FailureNote />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', borderRadius: radii.card, overflow: 'hidden' },
});
