rules_version = '2';

// Whatever is not allowed here is denied: every write, every list and every other collection.
// A share's owner changes it only through the functions, which check the owner token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /shares/{code} {
      // Lets the sender follow the upload. After readableUntil a share looks the same as a missing one,
      // so reading documents is no way around the limit on failed lookups.
      allow get: if resource != null && request.time < resource.data.readableUntil;
    }
  }
}
