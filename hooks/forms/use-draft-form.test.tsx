import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import * as z from 'zod/mini';

import { UnsentTextCard } from '@/components/forms/unsent-text-card';
import { ToastProvider } from '@/components/ui/toast-provider';
import { MemberStorage } from '@/lib/storage/member-storage';
import { createMemoryStorage } from '@/tests/support/device/memory-storage';

import { useDraftForm } from './use-draft-form';

jest.mock('@/context/services-context', () => ({ useServices: () => ({ auth: {}, crashReporter: {} }) }));
jest.mock('@/context/session-context', () => ({
  useSession: () => mockSession,
  useSessionController: () => ({}),
}));

const schema = z.object({ text: z.string() });
const draftKey = { area: 'draft', name: 'summary', schema } as const;

let mockSession, queryClient, submit;

beforeEach(async () => {
  const disk = { entries: new Map(), isWriteFailing: false };
  mockSession = {
    storage: await MemberStorage.open(createMemoryStorage(disk, new AbortController().signal), 'ada'),
    createClientId: () => 'submission',
    crashReporter: { reportError: jest.fn() },
  };
  queryClient = new QueryClient();
  submit = jest.fn();
});

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>{children}</ToastProvider>
    </QueryClientProvider>
  );
}

function renderForm(options) {
  const { result, unmount } = renderHook(
    () => useDraftForm({ draftKey, initialValues: { text: '' }, schema, submit, ...options }),
    { wrapper: Providers },
  );

  /** Resolves to the function that delivers the response. */
  async function startSubmit() {
    let resolveSubmit;
    submit.mockReturnValue(new Promise((resolve) => (resolveSubmit = resolve)));
    await act(async () => void result.current.submitConfirmed());
    return () => act(async () => resolveSubmit());
  }

  const typeText = (text) => act(async () => result.current.form.setFieldValue('text', text));
  return { typeText, startSubmit, unmount };
}

describe.each([
  ['a form that submits once', {}],
  ['a form that resets', { resetsAfterSubmit: true }],
  ['a form with a large draft', { isDraftLarge: true }],
])('%s', (_description, options) => {
  it('removes the draft that it has submitted', async () => {
    const { typeText, startSubmit, unmount } = renderForm(options);
    await typeText('Sent');
    const deliverResponse = await startSubmit();

    await deliverResponse();
    unmount();

    expect(mockSession.storage.read(draftKey)).toBeUndefined();
  });

  it('keeps text that was typed while the request was pending', async () => {
    const { typeText, startSubmit, unmount } = renderForm(options);
    await typeText('Sent');
    const deliverResponse = await startSubmit();
    await typeText('Sent, and more');

    await deliverResponse();
    unmount();

    expect(mockSession.storage.read(draftKey)).toEqual({ text: 'Sent, and more' });
  });
});

it('keeps text that was typed in a reopened form while the request was pending', async () => {
  const firstForm = renderForm();
  await firstForm.typeText('Sent');
  const deliverResponse = await firstForm.startSubmit();
  firstForm.unmount();
  await renderForm().typeText('Sent, and more');

  await deliverResponse();

  expect(mockSession.storage.read(draftKey)).toEqual({ text: 'Sent, and more' });
});

it('calls onInvalid when the confirmed values fail the schema', async () => {
  const onInvalid = jest.fn();
  const { startSubmit } = renderForm({
    schema: z.object({ text: z.string().check(z.minLength(1)) }),
    onInvalid,
  });

  await startSubmit();

  expect(onInvalid).toHaveBeenCalledWith({ text: '' });
});

it('removes the draft of a lost response once UnsentTextCard finds its text on the server', async () => {
  await mockSession.storage.write(draftKey, { text: 'Sent' });

  render(<UnsentTextCard draftKey={draftKey} selectText={({ text }) => text} savedText="Sent" message="" />, {
    wrapper: Providers,
  });

  expect(mockSession.storage.read(draftKey)).toBeUndefined();
});
