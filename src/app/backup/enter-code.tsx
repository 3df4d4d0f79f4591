export { EnterCodeScreen as default } from '../../features/backup/enter-code-screen';
