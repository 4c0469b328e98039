import {when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {inspectBackup} from '../export/backup/inspect_backup';
import {restoreBackup} from '../export/backup/restore_backup';
import {writeBackup} from '../export/backup/write_backup';
import {createFileName} from '../export/file_name';
import {createJob} from '../export/job';
import {writeTemporaryFile} from '../export/output_file';
import {writePlainText} from '../export/plain_text';
import {CodedError} from '../utils/coded_error';

const FORMATS = {
  pdf: {
    extension: 'pdf',
    mimeType: 'application/pdf',
    // pdf-lib and fontkit are over 1 MB of code, which launch does not need.
    write: async options =>
      (await import('../export/pdf/write_pdf')).writePdf(options),
  },
  text: {extension: 'txt', mimeType: 'text/plain', write: writePlainText},
  backup: {extension: 'zip', mimeType: 'application/zip', write: writeBackup},
};

/**
 * Runs one export, backup or restore at a time. Each resolves to its result, or
 * to null if it was cancelled or failed; a failure sets `errorCode`.
 */
export const Exports = types
  .model('Exports', {
    progress: types.maybeNull(types.number),
    errorCode: types.maybeNull(types.string),
  })
  .views(self => ({
    get isRunning() {
      return self.progress !== null;
    },
  }))
  .actions(self => {
    const {database, services} = getEnv(self);
    let currentJob = null;

    function* runJob(task) {
      self.reset();
      const job = createJob(progress => self.setProgress(job, progress));
      currentJob = job;
      self.progress = 0;
      try {
        yield getRoot(self).editor.flush();
        return yield task(job);
      } catch (error) {
        if (job === currentJob) {
          self.errorCode = error instanceof CodedError ? error.code : 'failed';
        }
        return null;
      } finally {
        if (job === currentJob) {
          currentJob = null;
          self.progress = null;
        }
      }
    }

    /** A shared file stays until the next launch: Android's target reads it later. */
    async function shareFile(file, mimeType, job) {
      const {lifecycle, lock} = getRoot(self);
      let isShared = false;
      try {
        self.setProgress(job, 1);
        // The share sheet must not offer the journal over the lock screen.
        await when(() => lifecycle.isActive && !lock.isLocked);
        await job.checkpoint(1);
        const {isCancelled} = await lock.runWithoutLocking(() =>
          services.share.shareFile({uri: file.uri, mimeType}).catch(cause => {
            throw new CodedError('shareFailed', 'shareFile failed', {cause});
          }),
        );
        isShared = !isCancelled;
        return isShared;
      } finally {
        if (!isShared) {
          await file.remove().catch(() => {});
        }
      }
    }

    async function writeAndShare(job, format, {scope, name, date}) {
      const {extension, mimeType, write} = FORMATS[format];
      const {lifecycle, settings} = getRoot(self);
      const fileName = createFileName({
        date: date ?? lifecycle.today,
        label: name,
        extension,
      });
      const {file, result} = await writeTemporaryFile(
        services.files,
        fileName,
        output =>
          write({
            database,
            services,
            scope,
            title: name ?? 'Dayleaf journal',
            paper: settings.paper,
            settings: settings.sharedSnapshot,
            job,
            output,
          }),
      );
      return (await shareFile(file, mimeType, job)) ? {...result} : null;
    }

    return {
      load: () => services.files.clearTemporaryFiles().catch(() => {}),

      /** `format` is 'pdf' or 'text'; `choice` is from `listExportChoices`. */
      exportEntries: flow(function* (format, choice) {
        return yield* runJob(job => writeAndShare(job, format, choice));
      }),

      backUp: flow(function* () {
        return yield* runJob(job =>
          writeAndShare(job, 'backup', {name: 'Backup'}),
        );
      }),

      /** Resolves to the picked file, which the caller releases, or to null. */
      pickBackup: flow(function* () {
        const {lock, notices} = getRoot(self);
        try {
          return yield lock.runWithoutLocking(() =>
            services.documentPicker.pickFile(),
          );
        } catch {
          notices.show('That file couldn’t be opened. Storage may be full.');
          return null;
        }
      }),

      /** Validates the whole of `file` and resolves to what it holds. */
      inspectBackup: flow(function* (file) {
        return yield* runJob(job => inspectBackup({file, job}));
      }),

      /** Takes the result of `inspectBackup`, and resolves to what changed. */
      restoreBackup: flow(function* (backup) {
        const {settings} = getRoot(self);
        return yield* runJob(async job => {
          const changes = await restoreBackup({database, backup, job});
          const areSettingsSaved = await settings
            .mergeSharedSnapshot(backup.settings)
            .then(
              () => true,
              () => false,
            );
          return {...changes, areSettingsSaved};
        });
      }),

      setProgress(job, progress) {
        if (job === currentJob) {
          self.progress = progress;
        }
      },

      /** Cancels the running job and clears the last failure. */
      reset() {
        currentJob?.cancel();
        currentJob = null;
        self.progress = null;
        self.errorCode = null;
      },

      beforeDestroy() {
        currentJob?.cancel();
        currentJob = null;
      },
    };
  });
