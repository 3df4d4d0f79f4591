export { TutorialScreen as default } from '../../features/help/tutorial-screen';
