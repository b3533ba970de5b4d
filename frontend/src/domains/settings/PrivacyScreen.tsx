import { AppText, ListRow, Page, Panel, SectionLabel, type GlyphName } from '@/components/ui';

const SECTIONS: Record<string, { icon: GlyphName; title: string; text: string }[]> = {
  'Collected and linked to you': [
    {
      icon: 'location-outline',
      title: 'Location',
      text: 'Your precise position and the time, saved with each capture to show where it was taken. Location is read only while a capture screen is open, never in the background.',
    },
    {
      icon: 'images-outline',
      title: 'Your content',
      text: 'The photos, videos, voice notes and text that you capture, your corrections and reviews, and your questions to the assistant. Keep people out of the picture where you can.',
    },
    {
      icon: 'id-card-outline',
      title: 'Identifiers',
      text: 'Your name, work email and account id, which your employer set up. There is no advertising id and no tracking.',
    },
  ],
  'What happens to it': [
    {
      icon: 'people-outline',
      title: 'Who sees it',
      text: "You, the supervisors of each store's distributor, and your administrators. It is sent only to your organisation's own server. Dataset captures and corrections help that server to recognise products.",
    },
    {
      icon: 'phone-portrait-outline',
      title: 'On this phone',
      text: 'Visits and recent audits are kept so that the app works offline, and are removed when you sign out. A capture stays until the server has it. The app never sees your face or fingerprint.',
    },
    {
      icon: 'trash-outline',
      title: 'Deleting',
      text: 'You can delete an audit until it is submitted. For anything else, or for a copy of your data, ask your administrator.',
    },
  ],
};

export function PrivacyScreen() {
  return (
    <Page back title="Privacy">
      {Object.entries(SECTIONS).flatMap(([heading, topics]) => [
        <SectionLabel key={heading}>{heading}</SectionLabel>,
        ...topics.map(({ icon, title, text }) => (
          <Panel key={title}>
            <ListRow icon={icon} title={title} />
            <AppText variant="small" ink="secondary">
              {text}
            </AppText>
          </Panel>
        )),
      ])}
    </Page>
  );
}
