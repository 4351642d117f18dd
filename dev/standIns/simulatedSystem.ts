import type { FilePath } from '../../src/lib/model/filePath';
import type { FileSharer } from '../../src/services/fileSharer';
import type { MailComposer, MailDraft } from '../../src/services/mailComposer';
import type { SystemService } from '../../src/services/system';

/** What the app has asked of the operating system. */
export interface SystemLog {
  awakeTags: Set<string>;
  copiedTexts: string[];
  sharedTexts: string[];
  sharedFiles: FilePath[];
  mailDrafts: MailDraft[];
  settingsOpenCount: number;
}

export interface SimulatedSystem {
  system: SystemService;
  fileSharer: FileSharer;
  mail: MailComposer;
  systemLog: SystemLog;
}

interface SimulatedSystemOptions {
  platform: SystemService['platform'];
  languageTag: string;
  hasMailAccount: boolean;
}

export function createSimulatedSystem({
  platform,
  languageTag,
  hasMailAccount,
}: SimulatedSystemOptions): SimulatedSystem {
  const systemLog: SystemLog = {
    awakeTags: new Set(),
    copiedTexts: [],
    sharedTexts: [],
    sharedFiles: [],
    mailDrafts: [],
    settingsOpenCount: 0,
  };

  return {
    systemLog,
    system: {
      platform,
      osVersion: platform === 'ios' ? '26.0' : '16',
      appVersion: '1.0.0',
      locale: { languageTag, uses24HourClock: null },
      createId: () => crypto.randomUUID(),
      openAppSettings: async () => void systemLog.settingsOpenCount++,
      keepScreenAwake(tag) {
        systemLog.awakeTags.add(tag);
        return () => void systemLog.awakeTags.delete(tag);
      },
      copyText: async (text) => void systemLog.copiedTexts.push(text),
      shareText: async (message) => void systemLog.sharedTexts.push(message),
    },
    fileSharer: { shareFile: async (path) => void systemLog.sharedFiles.push(path) },
    mail: {
      supportAddress: 'support@wakereel.example',
      async openComposer(draft) {
        if (hasMailAccount) systemLog.mailDrafts.push(draft);
        return hasMailAccount;
      },
    },
  };
}
