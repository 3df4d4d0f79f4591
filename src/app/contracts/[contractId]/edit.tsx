export { EditContractScreen as default } from '../../../features/billing/contract-editor/contract-editor-screen';
