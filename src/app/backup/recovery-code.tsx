export { RecoveryCodeScreen as default } from '../../features/backup/recovery-code-screen';
