export { NewContractScreen as default } from '../../features/billing/contract-editor/contract-editor-screen';
