//! The Limbwise server.
