import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/notice';
import { useData } from '../../lib/data-context';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

/** What keeps the device from being up to date, besides having no network. */
export function SyncNotices(): ReactNode {
  const say = useWords(words);
  const { disk, heldForWifi } = useData();
  const { failing } = useStore(disk.health);
  const isHeld = useStore(heldForWifi);
  return (
    <>
      {isHeld && <Notice icon="wifi" message={say.waitingForWifi} />}
      {failing && <Notice icon="database" tone="failed" message={say.storageFailing} />}
    </>
  );
}
