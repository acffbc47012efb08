import { byId } from '@fleet/domain/fields';
import {
  codeProofSchema,
  emailSchema,
  newPasskeySchema,
  passkeyProofSchema,
} from '@fleet/domain/sign-in';
import type { App } from '../../app';
import { publicProcedure, router, run, staffProcedure } from '../../core/procedures';
import { countTry } from '../../core/rate-limit';
import { unlessRefused } from '../../core/refused';
import { beginEnrolment, finishEnrolment, requestCode } from './enrolment';
import { beginAddPasskey, finishAddPasskey, listPasskeys, removePasskey } from './my-passkeys';
import { signOut } from './revoke';
import { beginSignIn, finishSignIn } from './sign-in';

/** A whole depot shares one address. A sign-in takes two calls, and an enrolment three. */
const callsPerAddress = { name: 'sign-in', tries: 400, perMinutes: 5 };

const signedOutProcedure = publicProcedure.use(async ({ ctx, next }) => {
  unlessRefused(await countTry(ctx.app.db, callsPerAddress, ctx.ip));
  return next();
});

type Step<Input, Output> = (app: App, input: Input) => Output;

interface SignedOutCall<Input> {
  ctx: { app: App };
  input: Input;
}

/** Like `run`, for the steps that come before there is an actor. */
function runSignedOut<Input, Output>(step: Step<Input, Output>) {
  return async ({ ctx, input }: SignedOutCall<NoInfer<Input>>) =>
    unlessRefused(await step(ctx.app, input));
}

export const authRouter = router({
  beginSignIn: signedOutProcedure.input(emailSchema).mutation(runSignedOut(beginSignIn)),
  finishSignIn: signedOutProcedure.input(passkeyProofSchema).mutation(runSignedOut(finishSignIn)),
  signOut: staffProcedure.mutation(run(signOut)),

  requestCode: signedOutProcedure.input(emailSchema).mutation(runSignedOut(requestCode)),
  beginEnrolment: signedOutProcedure.input(codeProofSchema).mutation(runSignedOut(beginEnrolment)),
  finishEnrolment: signedOutProcedure
    .input(newPasskeySchema)
    .mutation(runSignedOut(finishEnrolment)),

  passkeys: staffProcedure.query(run(listPasskeys)),
  beginAddPasskey: staffProcedure.mutation(run(beginAddPasskey)),
  finishAddPasskey: staffProcedure.input(newPasskeySchema).mutation(run(finishAddPasskey)),
  removePasskey: staffProcedure.input(byId).mutation(run(removePasskey)),
});
