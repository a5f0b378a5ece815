import { screen } from '@testing-library/react-native';
import { buildServer } from '../../../../test/support/buildServer';
import { createTestServices } from '../../../../test/support/createTestServices';
import { renderWithServices } from '../../../../test/support/renderWithServices';
import { LIGHT_COLORS } from '../../../theme/colors';
import { buildCardContent, formatAccessibilityLabel, type CardSources } from './cardContent';
import { CompactCardBody } from './CompactCardBody';
import { WideCardBody } from './WideCardBody';

const CURRENT_TIME = new Date(2027, 0, 8, 14, 32).getTime();
const EARLIER_TIME = new Date(2027, 0, 7, 18, 40).getTime();
const SUMMARY = {
  sampledAt: CURRENT_TIME,
  cpuPct: 33.6,
  memUsedPct: 61,
  diskUsedPct: 93,
  recentCpuPcts: [20, 40, 33.6],
};

function buildContent(overrides: Partial<CardSources> = {}) {
  return buildCardContent({
    server: buildServer(),
    status: 'online',
    summary: SUMMARY,
    osName: 'Ubuntu 24.04',
    jumpServerName: undefined,
    lastSeenAt: undefined,
    currentTime: CURRENT_TIME,
    ...overrides,
  });
}

test('reads the whole card to VoiceOver, name first', () => {
  expect(formatAccessibilityLabel(buildContent())).toBe(
    'web-01, web-01.example.com, Online, Linux · Ubuntu 24.04, CPU 34%, Memory 61%, Disk 93%',
  );
});

describe.each(['wide', 'compact'])('a %s card', layout => {
  async function renderCard(overrides?: Partial<CardSources>) {
    const content = buildContent(overrides);
    await renderWithServices(
      layout === 'wide' ? (
        <WideCardBody content={content} isNarrowed={false} />
      ) : (
        <CompactCardBody content={content} hasWakeButton={false} />
      ),
      await createTestServices(),
    );
  }

  test('shows CPU, memory and disk', async () => {
    await renderCard();

    expect(screen.getAllByText(/^(34|61|93)%$/)).toHaveLength(3);
  });

  test('draws a nearly full disk in the error colour', async () => {
    await renderCard();

    expect(screen.getByText('93%')).toHaveStyle({ color: LIGHT_COLORS.statusError });
  });

  test('omits a value that the server does not report', async () => {
    await renderCard({ summary: { ...SUMMARY, diskUsedPct: null } });

    expect(screen.queryByText('Disk')).toBeNull();
  });

  test('labels an old sample as the last CPU', async () => {
    await renderCard({ summary: { ...SUMMARY, sampledAt: EARLIER_TIME } });

    expect(screen.getByText('last CPU')).toBeOnTheScreen();
  });

  test('says when an offline server was last seen', async () => {
    await renderCard({ status: 'offline', summary: null, lastSeenAt: EARLIER_TIME });

    expect(screen.getByText('Last seen yesterday, 18:40')).toBeOnTheScreen();
  });

  test('names the jump host of a server that cannot be probed', async () => {
    await renderCard({
      server: buildServer({ jumpServerId: 'gate-id' }),
      status: 'unknown',
      jumpServerName: 'gate',
    });

    expect(screen.getByText('Behind gate')).toBeOnTheScreen();
  });

  test('marks Windows as limited', async () => {
    await renderCard({ server: buildServer({ osFamily: 'windows' }), summary: null });

    expect(screen.getByText('Limited support')).toBeOnTheScreen();
  });
});
