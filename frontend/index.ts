// First, so that the sync task is defined when the system starts the app with no screen.
import '@/domains/outbox/runtime';
import 'expo-router/entry';
