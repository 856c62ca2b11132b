import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listDraftsOf, putDraft, useDraftsStore } from '../stores/drafts';
import { startAdServer } from '../testing/ad-server';
import { buildDraft, DRAFT_ID, OWNER_ID } from '../testing/draft-builders';
import { http, setOffline } from '../testing/http';
import { renderWithApp } from '../testing/render-with-app';
import { AdEditorScreen } from './ad-editor';

jest.mock('../components/map/area-map', () => ({ AreaMap: () => null }));

const NOT_FOUND = "We couldn't find that postcode.";

async function openEditor(
  draft: Parameters<typeof buildDraft>[0],
): Promise<void> {
  putDraft(buildDraft(draft));
  await renderWithApp(AdEditorScreen, {
    params: { adId: DRAFT_ID },
    profile: { id: OWNER_ID },
  });
}

function getNext(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: 'Next' });
}

beforeEach(() => useDraftsStore.setState({ drafts: [] }));

describe('the ad editor', () => {
  it('converts a weekly rent as it is typed, and keeps the text', async () => {
    setOffline(true);
    await openEditor({ step: 'rent' });
    await fireEvent.changeText(screen.getByLabelText('Rent'), '150pw');
    expect(screen.getByText('Shown as £650 pcm')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Per week' })).toBeChecked();
    expect(listDraftsOf(OWNER_ID)).toMatchObject([{ form: { rent: '150pw' } }]);
  });

  it('disables Next on a postcode that does not exist', async () => {
    startAdServer();
    await openEditor({ step: 'where', form: { postcode: 'ZZ9 9ZZ' } });
    expect(await screen.findByText(NOT_FOUND)).toBeOnTheScreen();
    expect(getNext()).toBeDisabled();
  });

  it('never calls a failed look-up "not found", and lets the owner go on', async () => {
    http.onGet(/^postcodes/).networkError();
    await openEditor({ step: 'where', form: { postcode: 'G12 8QQ' } });
    expect(
      await screen.findByText(/couldn’t reach the server/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(NOT_FOUND)).toBeNull();
    expect(getNext()).toBeEnabled();

    await act(() => setOffline(true));
    expect(screen.getByText(/without a connection/)).toBeOnTheScreen();
  });

  it('lists what is missing on Publish, and jumps to it', async () => {
    const server = startAdServer();
    await openEditor({ step: 'photos', form: { deposit: '' } });
    await waitFor(() => expect(server.ads.size).toBe(1));
    await fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
    expect(screen.getByText('2 things to finish')).toBeOnTheScreen();

    await fireEvent.press(screen.getByText(/^Add the deposit/));
    expect(screen.getByText('What does it cost?')).toBeOnTheScreen();
    expect(screen.getByText(/^Add the deposit/)).toBeOnTheScreen();
    expect(server.writes).not.toContain('put status');
  });

  it("does not open another account's draft", async () => {
    startAdServer();
    await openEditor({ ownerId: 'someone else' });
    expect(
      await screen.findByText('This ad can no longer be edited'),
    ).toBeOnTheScreen();
  });
});
