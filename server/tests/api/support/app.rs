use std::{
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
    time::Duration,
};

use axum::Router;
use limbwise_server::{
    database::build_connect_options,
    entities::links::{self, LinkStatus},
    mail::Mail,
    realtime, routes,
    state::{AppState, Dependencies},
};
use object_store::memory::InMemory;
use sea_orm::{ActiveModelTrait, Database, IntoActiveModel};
use serde_json::json;
use tokio::{net::TcpListener, sync::OnceCell};
use uuid::Uuid;

use super::{
    TestClient, TestSocket,
    database::TestDatabase,
    fakes::{Push, Recorder, TestClock},
    parse_time,
};

/// The password of every account that the harness signs up.
pub const PASSWORD: &str = "correct horse battery";
/// A Monday.
const START_TIME: &str = "2027-03-01T09:00:00Z";
const POOL_SIZE: u32 = 5;
const TRUSTED_PROXY_RANGE: &str = "10.0.0.0/8";

/// One server instance. Jobs run only when a test asks.
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub pushes: Arc<Recorder<Push>>,
    pub mails: Arc<Recorder<Mail>>,
    pub database: Arc<TestDatabase>,
    router: Router,
    query_counter: Arc<AtomicUsize>,
    socket_address: OnceCell<SocketAddr>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    /// Starts an app whose dependencies `customize` has changed.
    pub async fn start_with(customize: impl FnOnce(&mut Dependencies)) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        let clock = Arc::new(TestClock::new(parse_time(START_TIME)));
        Self::start_instance(database, clock, customize).await
    }

    /// Starts an instance that shares this one's database, clock and file store.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_instance(self.database.clone(), self.clock.clone(), |dependencies| {
            dependencies.file_store = self.state.file_store.clone();
        })
        .await
    }

    pub async fn start_instance(
        database: Arc<TestDatabase>,
        clock: Arc<TestClock>,
        customize: impl FnOnce(&mut Dependencies),
    ) -> Self {
        let mut options = build_connect_options(&database.get_url(), POOL_SIZE);
        // A busy machine must not turn into 503s.
        options.acquire_timeout(Duration::from_secs(60));
        let mut db = Database::connect(options).await.unwrap();
        let query_counter = Arc::new(AtomicUsize::new(0));
        let counter = query_counter.clone();
        db.set_metric_callback(move |_| {
            counter.fetch_add(1, Ordering::Relaxed);
        });

        let pushes = Arc::new(Recorder::<Push>::default());
        let mails = Arc::new(Recorder::<Mail>::default());
        let mut dependencies = Dependencies {
            db,
            clock: clock.clone(),
            mailer: mails.clone(),
            push_sender: pushes.clone(),
            file_store: Arc::new(InMemory::new()),
            trusted_proxies: vec![TRUSTED_PROXY_RANGE.parse().unwrap()],
        };
        customize(&mut dependencies);
        let state = AppState::new(dependencies);
        Self {
            router: routes::build_router(state.clone()),
            state,
            clock,
            pushes,
            mails,
            database,
            query_counter,
            socket_address: OnceCell::new(),
        }
    }

    /// Returns a client without a token.
    pub fn anonymous(&self) -> TestClient {
        TestClient::new(self.router.clone(), self.query_counter.clone())
    }

    pub async fn sign_up(&self, role: &str, display_name: &str) -> TestClient {
        let request = json!({
            "email": format!("{}@example.com", Uuid::new_v4().simple()),
            "password": PASSWORD,
            "role": role,
            "displayName": display_name,
        });
        let session = self
            .anonymous()
            .post("/auth/signup", request)
            .await
            .expect_ok();
        self.anonymous().with_session(&session)
    }

    pub async fn sign_up_clinician(&self) -> TestClient {
        self.sign_up("clinician", "Dana Okafor").await
    }

    pub async fn sign_up_patient(&self) -> TestClient {
        self.sign_up("patient", "Helen Brandt").await
    }

    /// Returns a clinician and their patient.
    pub async fn sign_up_linked_pair(&self) -> (TestClient, TestClient) {
        let clinician = self.sign_up_clinician().await;
        let patient = self.sign_up_patient().await;
        self.link(&clinician, &patient).await;
        (clinician, patient)
    }

    /// Signs `user` in on another device.
    pub async fn sign_in_again(&self, user: &TestClient) -> TestClient {
        let session = self
            .anonymous()
            .sign_in(&user.email, PASSWORD)
            .await
            .expect_ok();
        self.anonymous().with_session(&session)
    }

    /// Links the two without an invite, and returns the id of the link.
    pub async fn link(&self, clinician: &TestClient, patient: &TestClient) -> Uuid {
        let link = links::Model {
            id: Uuid::new_v4(),
            clinician_id: Some(clinician.id),
            patient_id: patient.id,
            status: LinkStatus::Active,
            created_at: self.clock.now(),
            ended_at: None,
        };
        link.into_active_model()
            .insert(&self.state.db)
            .await
            .unwrap()
            .id
    }

    /// Opens a socket and waits until the server has accepted the token of `user`.
    pub async fn connect_socket(&self, user: &TestClient) -> TestSocket {
        let mut socket = self.open_socket().await;
        socket
            .send(json!({ "type": "auth", "token": user.token }))
            .await;
        assert_eq!(socket.receive().await, json!({ "type": "ready" }));
        socket
    }

    /// Opens a socket without sending a frame.
    pub async fn open_socket(&self) -> TestSocket {
        let address = self
            .socket_address
            .get_or_init(|| self.serve_on_loopback())
            .await;
        TestSocket::open(*address).await
    }

    async fn serve_on_loopback(&self) -> SocketAddr {
        realtime::start_listener(self.state.clone()).await.unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        tokio::spawn(axum::serve(listener, self.router.clone()).into_future());
        address
    }
}
