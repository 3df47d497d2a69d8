'use client';

import { FileUp, FolderOpen, Keyboard } from 'lucide-react';
import { useRouter } from 'next/navigation';
import { useRef, useState, useTransition, type ReactNode } from 'react';
import { toast } from 'sonner';
import { Button } from '../../../../../components/ui/button';
import { Link } from '../../../../../components/ui/link';
import { Notice } from '../../../../../components/ui/notice';
import { IconTile } from '../../../../../components/ui/rows';
import { useHydrated } from '../../../../../components/use-hydrated';
import { useWords } from '../../../../../components/viewer';
import { handOverFile } from '../../files/hand-over';
import { ProblemTable } from './problem-table';
import { sendFiles, type UploadReply } from './send-files';
import { useDroppedFiles } from './use-dropped-files';
import { uploadWords } from './words';

function bringIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** The one way in for any file. With no `draftId`, it starts a draft. */
export function DropZone({ draftId }: { draftId?: number }): ReactNode {
  const words = useWords(uploadWords);
  const router = useRouter();
  const hydrated = useHydrated();
  const zone = useRef<HTMLDivElement>(null);
  const picker = useRef<HTMLInputElement>(null);
  const [sent, setSent] = useState<File[]>([]);
  const [refusal, setRefusal] = useState<UploadReply>();
  const [pending, startTransition] = useTransition();

  function take(files: File[]): void {
    const [first] = files;
    if (!first || pending) return;
    bringIntoView(zone.current);
    setSent(files);
    setRefusal(undefined);
    startTransition(async () => {
      const reply = await sendFiles(files, draftId);
      if ('foreign' in reply) return router.push(handOverFile(first, draftId));
      if (!('goTo' in reply)) return setRefusal(reply);
      toast.success(reply.message);
      startTransition(() => (draftId ? router.refresh() : router.push(reply.goTo)));
    });
  }
  const isOver = useDroppedFiles(take);
  const names = sent.map(({ name }) => name).join(', ');
  const [onlyFile] = sent.length === 1 ? sent : [];
  const purpose = draftId ? 'add' : 'start';

  return (
    <>
      <div
        ref={zone}
        className={`flex flex-wrap items-center gap-4 rounded-card border border-dashed px-4 ${draftId ? 'py-4' : 'py-8 sm:px-6'} ${isOver ? 'border-accent bg-raised' : 'border-muted/70'} ${pending ? 'animate-pulse' : ''}`}
      >
        <IconTile>
          <FileUp />
        </IconTile>
        <div className="min-w-0 flex-1 basis-64">
          <p role="status" className="font-semibold">
            {pending ? words.reading(names) : words[purpose]}
          </p>
          <p className="text-sm text-muted">{words[`${purpose}Hint`]}</p>
        </div>
        <input
          ref={picker}
          type="file"
          multiple
          hidden
          onChange={({ target }) => {
            take([...(target.files ?? [])]);
            // Otherwise a mended file of the same name could not be chosen again.
            target.value = '';
          }}
        />
        <div className="flex max-w-full flex-wrap gap-2">
          <Button
            variant={draftId ? 'secondary' : 'primary'}
            disabled={!hydrated}
            aria-busy={pending}
            onClick={() => picker.current?.click()}
          >
            <FolderOpen />
            {words.choose}
          </Button>
          <Button asChild>
            <Link
              href={{ pathname: '/admin/drafts/values', query: draftId ? { draft: draftId } : {} }}
            >
              <Keyboard />
              {words.type}
            </Link>
          </Button>
        </div>
      </div>
      {refusal && (
        <div ref={bringIntoView}>
          {'mishap' in refusal && <Notice problem>{words[refusal.mishap]}</Notice>}
          {'problems' in refusal && <ProblemTable problems={refusal.problems} />}
          {'problems' in refusal && onlyFile && (
            <Button variant="quiet" onClick={() => router.push(handOverFile(onlyFile, draftId))}>
              {words.readAsPublished}
            </Button>
          )}
        </div>
      )}
    </>
  );
}
