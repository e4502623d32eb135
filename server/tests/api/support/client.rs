use std::{
    net::{IpAddr, Ipv4Addr, SocketAddr},
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use axum::{
    Router,
    body::{Body, Bytes, to_bytes},
    extract::ConnectInfo,
    http::{HeaderMap, Method, Request, StatusCode, header},
};
use serde_json::{Value, json};
use tower::ServiceExt;
use uuid::Uuid;

use super::{openapi::assert_response_is_documented, parse_id};

/// Calls the router as one user. An empty `token` sends no Authorization header.
#[derive(Clone)]
pub struct TestClient {
    pub id: Uuid,
    pub email: String,
    pub token: String,
    /// The peer address that the server sees.
    pub address: IpAddr,
    router: Router,
    query_counter: Arc<AtomicUsize>,
}

impl TestClient {
    pub(super) fn new(router: Router, query_counter: Arc<AtomicUsize>) -> Self {
        Self {
            id: Uuid::nil(),
            email: String::new(),
            token: String::new(),
            address: Ipv4Addr::new(192, 0, 2, 1).into(),
            router,
            query_counter,
        }
    }

    /// Becomes the user of an `AuthSession` response.
    pub fn with_session(self, session: &Value) -> Self {
        Self {
            id: parse_id(&session["user"]["id"]),
            email: session["user"]["email"].as_str().unwrap().to_owned(),
            token: session["token"].as_str().unwrap().to_owned(),
            ..self
        }
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> TestResponse {
        self.post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send_empty(Method::GET, path).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send_empty(Method::DELETE, path).await
    }

    pub async fn post_empty(&self, path: &str) -> TestResponse {
        self.send_empty(Method::POST, path).await
    }

    pub async fn put_empty(&self, path: &str) -> TestResponse {
        self.send_empty(Method::PUT, path).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PUT, path, body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn send_empty(&self, method: Method, path: &str) -> TestResponse {
        let request = Request::builder().method(method).uri(path);
        self.send(request.body(Body::empty()).unwrap()).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: Value) -> TestResponse {
        self.send_bytes(method, path, "application/json", body.to_string())
            .await
    }

    pub async fn send_bytes(
        &self,
        method: Method,
        path: &str,
        content_type: &str,
        body: impl Into<Body>,
    ) -> TestResponse {
        let request = Request::builder()
            .method(method)
            .uri(path)
            .header(header::CONTENT_TYPE, content_type);
        self.send(request.body(body.into()).unwrap()).await
    }

    /// Adds the token, and checks the response against the OpenAPI document.
    pub async fn send(&self, mut request: Request<Body>) -> TestResponse {
        if !self.token.is_empty() {
            let authorization = format!("Bearer {}", self.token).parse().unwrap();
            request
                .headers_mut()
                .insert(header::AUTHORIZATION, authorization);
        }
        request
            .extensions_mut()
            .insert(ConnectInfo(SocketAddr::new(self.address, 50_000)));
        let (method, uri) = (request.method().clone(), request.uri().clone());

        let initial_query_count = self.query_counter.load(Ordering::Relaxed);
        let (parts, body) = self
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        let response = TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: to_bytes(body, usize::MAX).await.unwrap(),
            query_count: self.query_counter.load(Ordering::Relaxed) - initial_query_count,
        };
        assert_response_is_documented(&method, uri.path(), &response);
        response
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
    /// The statements that the instance ran during the request, without `BEGIN` and `COMMIT`.
    pub query_count: usize,
}

impl TestResponse {
    /// Parses the body. An empty body is `null`.
    #[track_caller]
    pub fn json(&self) -> Value {
        if self.body.is_empty() {
            return Value::Null;
        }
        serde_json::from_slice(&self.body).expect("the body is JSON")
    }

    #[track_caller]
    pub fn expect_ok(&self) -> Value {
        assert!(
            self.status.is_success(),
            "expected 2xx, got {}: {:?}",
            self.status,
            self.body
        );
        self.json()
    }

    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) -> Value {
        let body = self.json();
        let actual = (self.status.as_u16(), body["code"].as_str());
        assert_eq!(actual, (status, Some(code)), "{body}");
        body
    }
}
