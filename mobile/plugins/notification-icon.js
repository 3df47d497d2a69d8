const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const SUN_OVER_SEA = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="@android:color/white"
    android:pathData="M5,11a7,7 0 0 1 14,0z M2,12.5h20v2h-20z M6,16h12v2h-12z M9,19.5h6v2h-6z" />
</vector>
`;

/** Adds the one-colour icon that Android's status bar needs. The app's own would show as a blot. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot } = project.modRequest;
      const folder = join(
        await AndroidConfig.Paths.getResourceFolderAsync(projectRoot),
        'drawable',
      );
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'notification_icon.xml'), SUN_OVER_SEA);
      return project;
    },
  ]);
