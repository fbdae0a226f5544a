export { BackupSettings } from './components/BackupSettings';
export { useBackupExport } from './hooks/useBackupExport';
