import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import { useServices } from '../../lib/services';
import { useStored } from '../../lib/storage/use-stored';
import { useCatalog } from '../../lib/sync/hooks';
import { siteAddress } from '../../platform/share-link';
import { FOLLOWED_THEMES, switchTheme, themesOn } from '../alerts/followed-themes';
import { FeedAddress } from './feed-address';
import { ThemeChoices } from './theme-choices';
import { words } from './words';

/** First the themes, then the hand-over. Nobody can tell if that worked, so the address follows. */
export function SubscribeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const language = useLanguage();
  const catalog = useCatalog();
  const [followed, update] = useStored(FOLLOWED_THEMES);
  const [choosing, setChoosing] = useState(true);
  const say = words[language];
  const chosen = themesOn('inCalendarFeed', followed).filter((id) => catalog?.themeById.has(id));
  const site = siteAddress(useServices().apiUrl);
  const address = `${site}/api/calendar.ics?themes=${chosen.join(',')}&lang=${language}`;
  const handOver = useMutation({
    mutationFn: () => openURL(address.replace(/^https?:/, 'webcal:')),
    onSettled: () => setChoosing(false),
  });

  if (choosing) {
    const action = { wide: true, disabled: chosen.length === 0 };
    const actions = (
      <>
        <Button
          {...action}
          kind="primary"
          label={say.openCalendar}
          onPress={() => handOver.mutate()}
        />
        <Button {...action} kind="text" label={say.useAddress} onPress={() => setChoosing(false)} />
      </>
    );
    return (
      <Sheet visible title={say.subscribe} onClose={onClose} footer={actions}>
        <Text tone="muted">{say.chooseThemes}</Text>
        <ThemeChoices
          chosen={chosen}
          onChange={(id, checked) => void update(switchTheme(id, 'inCalendarFeed', checked))}
        />
      </Sheet>
    );
  }

  const chooseAgain = (): void => {
    handOver.reset();
    setChoosing(true);
  };
  return (
    <Sheet
      visible
      title={say.address}
      onClose={onClose}
      footer={<Button wide label={say.changeThemes} onPress={chooseAgain} />}
    >
      {handOver.isSuccess && <Notice icon="calendar-plus" message={say.handedOver} />}
      {handOver.isError && <Notice icon="information-outline" message={say.noCalendarApp} />}
      <FeedAddress address={address} />
      <Text variant="small" tone="muted">
        {say.replacesEarlier}
      </Text>
    </Sheet>
  );
}
