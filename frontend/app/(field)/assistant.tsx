export { AssistantScreen as default } from '@/domains/assistant/AssistantScreen';
