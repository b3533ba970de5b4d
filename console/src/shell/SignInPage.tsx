import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { credentialsSchema } from '@shelf-audit/core';
import { useMutation } from '@tanstack/react-query';
import { Form, PasswordInput, TextInput, useLogin } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { checkedBy } from '../parts/checkedBy';
import mark from './mark.svg';

export function SignInPage() {
  const login = useLogin();
  const signIn = useMutation({ mutationFn: (credentials: FieldValues) => login(credentials) });
  return (
    <Stack
      component="main"
      sx={{
        minHeight: '100vh',
        p: 3,
        alignItems: 'center',
        justifyContent: 'center',
        bgcolor: 'background.default',
      }}
    >
      <Card sx={{ width: '100%', maxWidth: 400, p: 4 }}>
        <img src={mark} alt="" width={48} height={48} />
        <Typography variant="h4" component="h1" sx={{ mt: 2 }}>
          Shelf Audit
        </Typography>
        <Typography color="textSecondary" sx={{ mb: 3 }}>
          Sign in to the administrator’s console.
        </Typography>
        <Form
          noValidate
          disableInvalidFormNotification
          defaultValues={{ email: '', password: '' }}
          resolver={checkedBy(credentialsSchema)}
          onSubmit={(credentials: FieldValues) => signIn.mutate(credentials)}
        >
          <TextInput
            source="email"
            type="email"
            autoComplete="username"
            autoFocus
            size="medium"
            parse={String}
          />
          <PasswordInput
            source="password"
            autoComplete="current-password"
            size="medium"
            parse={String}
          />
          {signIn.error && (
            <Alert severity="error" sx={{ mb: 2 }}>
              {signIn.error.message}
            </Alert>
          )}
          <Button
            type="submit"
            variant="contained"
            size="large"
            fullWidth
            loading={signIn.isPending}
          >
            Sign in
          </Button>
        </Form>
      </Card>
    </Stack>
  );
}
