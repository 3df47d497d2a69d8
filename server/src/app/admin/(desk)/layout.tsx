import { UserRound } from 'lucide-react';
import { PageSkeleton } from '../../../components/shell/page-skeleton';
import { Preferences } from '../../../components/shell/preferences';
import { Sidebar } from '../../../components/shell/sidebar';
import { shellWords } from '../../../components/shell/words';
import { Link } from '../../../components/ui/link';
import { IconTile } from '../../../components/ui/rows';
import { ViewerProvider } from '../../../components/viewer';
import { commonWords } from '../../../components/words';
import { staffPage } from '../../../lib/staff/guard';
import { SignOutButton } from './account/sign-out-button';

export default staffPage('editor', ({ staff, language, canPublish }, { children }) => {
  const words = shellWords[language];
  return (
    <ViewerProvider language={language} canPublish={canPublish}>
      <a
        href="#content"
        className="link fixed -top-40 left-3 z-30 rounded-card bg-raised p-3 focus:top-3"
      >
        {words.skip}
      </a>
      <div className="group/frame flex min-h-dvh flex-col lg:flex-row">
        <Sidebar>
          <div className="flex flex-wrap items-center gap-2 border-t border-hairline pt-2">
            <Link
              href="/admin/account"
              className="flex w-full items-center gap-3 rounded-icon-tile p-1.5 text-sm hover:bg-raised/50"
            >
              <IconTile>
                <UserRound />
              </IconTile>
              <span className="min-w-0">
                <span className="block font-semibold">{staff.name}</span>{' '}
                <span className="block text-xs text-muted">{`${words.roles[staff.role]} · ${words.account}`}</span>
              </span>
            </Link>
            <Preferences />
            <SignOutButton label={words.signOut} />
          </div>
        </Sidebar>
        <main
          id="content"
          tabIndex={-1}
          className="relative mx-auto w-full max-w-6xl min-w-0 flex-1 px-4 py-6 outline-none lg:px-10 lg:py-8"
        >
          {children}
          <PageSkeleton label={commonWords[language].loading} />
        </main>
      </div>
    </ViewerProvider>
  );
});
