export { NewMeterScreen as default } from '../../features/meter-editor/meter-editor-screen';
