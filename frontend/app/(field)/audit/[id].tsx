export { AuditScreen as default } from '@/domains/verdict/AuditScreen';
